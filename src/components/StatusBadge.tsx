import {View} from 'react-native';
import {TINT_CLASSES, type StatusTone} from '../utils/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface StatusBadgeProps {
  label: string;
  tone: StatusTone;
  icon?: IconName;
}

export function StatusBadge({label, tone, icon}: StatusBadgeProps): React.JSX.Element {
  return (
    <View
      className={`shrink flex-row items-center gap-1 rounded-badge px-2 py-0.5 ${TINT_CLASSES[tone]}`}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText variant="caption" tone={tone} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
