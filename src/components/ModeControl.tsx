import type {Role} from '@gallihaat/models/primitives';
import {useTranslation} from 'react-i18next';
import {useCurrentUser, useMode} from '../context/currentUserContext';
import {preferencesChanged} from '../features/preferencesSlice';
import {useAppDispatch} from '../hooks/reduxHooks';
import {openScreen} from '../navigations/navigationRef';
import {SegmentedControl} from './SegmentedControl';

/** Switches between the buyer and seller views. A user without a store goes to onboarding. */
export function ModeControl(): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {storeId} = useCurrentUser();

  function changeMode(mode: Role): void {
    dispatch(preferencesChanged({mode}));
    openScreen(mode === 'seller' && !storeId ? 'SellerOnboarding' : 'Tabs');
  }

  return (
    <SegmentedControl
      label={t('mode.label')}
      options={[
        {value: 'buyer', label: t('mode.buyer'), icon: 'shopping-outline'},
        {value: 'seller', label: t('mode.seller'), icon: 'storefront-outline'},
      ]}
      value={useMode()}
      onChange={changeMode}
    />
  );
}
