import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Thumbnail} from '../../../components/Thumbnail';
import {useFormatters} from '../../../hooks/useFormatters';
import {useGetLatestStorePostQuery} from '../../../services/postsApi';
import {getDisplayableData} from '../../../services/queryResult';

/** The store's latest post as one line that opens its feed. A store without posts shows nothing. */
export function StoreFeedPreview({storeId}: {storeId: string}): React.JSX.Element | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatOffer} = useFormatters();
  const post = getDisplayableData(useGetLatestStorePostQuery(storeId));
  if (!post) {
    return null;
  }

  return (
    <Card
      className="min-h-12 flex-row items-center gap-2 px-2"
      onPress={() => navigation.navigate('StoreFeed', {storeId})}>
      <Thumbnail
        photoUrl={post.photoUrls[0] ?? null}
        icon="bullhorn-outline"
        iconSize={18}
        className="h-8 w-8 rounded-tile"
      />
      <AppText variant="strong" className="shrink">
        {t('drawer.storeFeed')}
      </AppText>
      <AppText variant="secondary" tone="muted" numberOfLines={1} className="flex-1">
        {post.offer?.active && post.text === '' ? formatOffer(post.offer) : post.text}
      </AppText>
      <Icon name="chevron-right" tone="muted" />
    </Card>
  );
}
