import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconTile} from '../../../components/IconTile';
import {RowCard} from '../../../components/RowCard';
import {useCurrentUser} from '../../../context/currentUserContext';

/** Nothing renders for a user who has a store. */
export function OpenStoreCard(): React.JSX.Element | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (useCurrentUser().storeId) {
    return null;
  }
  return (
    <RowCard
      leading={<IconTile icon="store-plus-outline" tone="success" />}
      title={t('drawer.openStore')}
      subtitle={t('drawer.openStoreHint')}
      onPress={() => navigation.navigate('SellerOnboarding')}
    />
  );
}
