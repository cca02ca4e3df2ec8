import {Pressable} from 'react-native';
import type {Tone} from '../utils/theme';
import {Icon, type IconName} from './Icon';

export interface IconAction {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled = false,
  tone = 'accent',
}: IconAction & {tone?: Tone}): React.JSX.Element {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}>
      <Icon name={icon} size={24} tone={tone} />
    </Pressable>
  );
}
