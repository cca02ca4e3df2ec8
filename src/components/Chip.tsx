import {Pressable, View} from 'react-native';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  role?: 'radio' | 'checkbox';
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  role = 'checkbox',
}: ChipProps): React.JSX.Element {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-12 justify-center active:opacity-70">
      <View
        className={`min-h-9 min-w-12 flex-row items-center justify-center gap-1.5 rounded-chip border px-3 ${isSelected ? 'border-primary bg-primary' : 'border-border bg-surface'}`}>
        {icon && <Icon name={icon} size={18} tone={isSelected ? 'on-primary' : 'accent'} />}
        <AppText
          variant="strong"
          tone={isSelected ? 'on-primary' : 'foreground'}
          className="shrink">
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
