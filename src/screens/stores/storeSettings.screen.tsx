import {useTranslation} from 'react-i18next';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useOwnStoreId} from '../../context/currentUserContext';
import {useGetStoreQuery} from '../../services/storesApi';
import {StoreSettingsForm} from './components/StoreSettingsForm';

export function StoreSettingsScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const storeQuery = useGetStoreQuery(useOwnStoreId());

  return (
    <Screen title={t('drawer.storeSettings')}>
      <QueryView query={storeQuery}>{store => <StoreSettingsForm store={store} />}</QueryView>
    </Screen>
  );
}
