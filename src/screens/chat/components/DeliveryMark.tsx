import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, type IconName} from '../../../components/Icon';
import type {Tone} from '../../../utils/theme';
import type {DeliveryStatus} from '../deliveryStatus';

const MARKS: Record<DeliveryStatus, {icon: IconName; defaultTone: Tone}> = {
  queued: {icon: 'clock-outline', defaultTone: 'muted'},
  failed: {icon: 'alert-circle', defaultTone: 'danger'},
  sent: {icon: 'check', defaultTone: 'muted'},
  read: {icon: 'check-all', defaultTone: 'accent'},
};

interface DeliveryMarkProps {
  status: DeliveryStatus;
  tone?: Tone;
}

export function DeliveryMark({status, tone}: DeliveryMarkProps): React.JSX.Element {
  const {t} = useTranslation('chat');
  const {icon, defaultTone} = MARKS[status];
  return (
    <View accessible role="img" aria-label={t(`status.${status}`)}>
      <Icon name={icon} size={16} tone={tone ?? defaultTone} />
    </View>
  );
}
