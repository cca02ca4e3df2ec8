import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {FloatingActionMenu} from '../../../components/FloatingActionButton';

export function CatalogMenu({onAddItem}: {onAddItem: () => void}): React.JSX.Element {
  const {t} = useTranslation('catalog');
  const navigation = useNavigation();
  return (
    <FloatingActionMenu
      icon="plus"
      label={t('menu.open')}
      actions={[
        {
          icon: 'file-import-outline',
          label: t('menu.import'),
          onPress: () => navigation.navigate('PriceListImport'),
        },
        {
          icon: 'currency-inr',
          label: t('prices.title'),
          onPress: () => navigation.navigate('BulkPriceUpdate'),
        },
        {
          icon: 'playlist-plus',
          label: t('global.title'),
          onPress: () => navigation.navigate('AddFromGlobal'),
        },
        {icon: 'pencil-plus-outline', label: t('sheet.addTitle'), onPress: onAddItem},
      ]}
    />
  );
}
