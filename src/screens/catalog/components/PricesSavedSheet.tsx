import type {StoreItem} from '@gallihaat/models/storeItem';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AlertBanner} from '../../../components/AlertBanner';
import {AppText} from '../../../components/AppText';
import {Sheet} from '../../../components/Sheet';

interface PricesSavedSheetProps {
  storeId: string;
  items: StoreItem[];
}

/** Both of its buttons leave the screen that shows it. */
export function PricesSavedSheet({storeId, items}: PricesSavedSheetProps): React.JSX.Element {
  const {t} = useTranslation(['catalog', 'common']);
  const navigation = useNavigation();

  function openShareCard(): void {
    const itemIds = items.filter(item => item.inStock).map(item => item.id);
    navigation.dispatch(
      StackActions.replace('ShareCatalog', {
        storeId,
        itemIds: itemIds.length > 0 ? itemIds : undefined,
      }),
    );
  }

  return (
    <Sheet
      title={t('prices.savedTitle')}
      cancelLabel={t('common:done')}
      action={{label: t('prices.share'), icon: 'share-variant-outline', onPress: openShareCard}}
      onClose={() => navigation.goBack()}>
      <AlertBanner tone="success" message={t('prices.saved', {count: items.length})} />
      <AppText>{t('prices.shareHint')}</AppText>
    </Sheet>
  );
}
