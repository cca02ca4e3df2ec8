import type {Store} from '@gallihaat/models/store';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../context/networkStatusContext';
import {useShowErrorToast} from '../hooks/useErrorMessage';
import {useUpdateStoreMutation} from '../services/storesApi';
import {Card} from './Card';
import {SwitchRow} from './SwitchRow';

function getOpenState({isOpen, isOpenNow}: Store): 'open' | 'outsideHours' | 'closed' {
  if (!isOpen) {
    return 'closed';
  }
  return isOpenNow ? 'open' : 'outsideHours';
}

/** Saves `isOpen` as soon as it is pressed. */
export function StoreOpenSwitch({store}: {store: Store}): React.JSX.Element {
  const {t} = useTranslation('stores');
  const isOnline = useIsOnline();
  const showErrorToast = useShowErrorToast();
  const [updateStore, {isLoading}] = useUpdateStoreMutation();

  return (
    <Card className="px-3 py-2">
      <SwitchRow
        icon={store.isOpen ? 'store-check-outline' : 'store-off-outline'}
        label={t('openSwitch.label')}
        description={t(`openSwitch.${getOpenState(store)}`)}
        value={store.isOpen}
        isDisabled={isLoading || !isOnline}
        onChange={isOpen => updateStore({storeId: store.id, isOpen}).unwrap().catch(showErrorToast)}
      />
    </Card>
  );
}
