import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {getDisplayableData} from '../../../components/QueryFallback';
import {RowCard} from '../../../components/RowCard';
import {Thumbnail} from '../../../components/Thumbnail';
import {useFormatters} from '../../../hooks/useFormatters';
import {useGetLatestStorePostQuery} from '../../../services/postsApi';

/** The store's latest post as one row that opens its feed. A store without posts shows nothing. */
export function StoreFeedPreview({storeId}: {storeId: string}): React.JSX.Element | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatOffer} = useFormatters();
  const postQuery = useGetLatestStorePostQuery(storeId);
  const post = getDisplayableData(postQuery);
  if (!post) {
    return null;
  }

  return (
    <RowCard
      title={t('drawer.storeFeed')}
      subtitle={post.offer?.active && post.text === '' ? formatOffer(post.offer) : post.text}
      leading={<Thumbnail photoUrl={post.photoUrls[0] ?? null} icon="bullhorn-outline" />}
      onPress={() => navigation.navigate('StoreFeed', {storeId})}
    />
  );
}
