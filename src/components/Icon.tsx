import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {usePalette} from '../context/colorSchemeContext';
import type {StatusTone, Tone} from '../utils/theme';

export type IconName = MaterialDesignIconsIconName;

export const STATUS_ICONS: Record<StatusTone, IconName> = {
  foreground: 'information-outline',
  accent: 'information-outline',
  danger: 'alert-circle-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
};

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({name, size = 22, tone = 'foreground'}: IconProps): React.JSX.Element {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
