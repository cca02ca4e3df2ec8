import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {SwitchRow} from '../../../components/SwitchRow';
import {useCurrentUser} from '../../../context/currentUserContext';
import {preferencesChanged} from '../../../features/preferencesSlice';
import {useAppDispatch, useAppSelector} from '../../../hooks/reduxHooks';
import {useShowErrorToast} from '../../../hooks/useErrorMessage';
import {useUpdateCurrentUserMutation} from '../../../services/usersApi';

const DEVICE_SWITCHES = [
  {preference: 'isOrderAlertEnabled', icon: 'receipt-text-outline'},
  {preference: 'isMessageAlertEnabled', icon: 'chat-outline'},
  {preference: 'isVibrationEnabled', icon: 'vibrate'},
] as const;

export function AlertSettings(): React.JSX.Element {
  const {t} = useTranslation('account');
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(state => state.preferences);
  const user = useCurrentUser();
  const showErrorToast = useShowErrorToast();
  const [updateCurrentUser, {isLoading}] = useUpdateCurrentUserMutation();

  return (
    <Card>
      {DEVICE_SWITCHES.map(({preference, icon}) => (
        <SwitchRow
          key={preference}
          icon={icon}
          label={t(`alerts.${preference}`)}
          value={preferences[preference]}
          onChange={isEnabled => dispatch(preferencesChanged({[preference]: isEnabled}))}
        />
      ))}
      <SwitchRow
        icon="message-text-outline"
        label={t('alerts.sms')}
        description={t('alerts.smsHint')}
        value={user.isSmsAlertEnabled}
        isDisabled={isLoading}
        onChange={isSmsAlertEnabled =>
          updateCurrentUser({isSmsAlertEnabled}).unwrap().catch(showErrorToast)
        }
      />
    </Card>
  );
}
