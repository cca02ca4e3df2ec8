import type {ReactNode} from 'react';
import {Pressable, View, type PressableProps} from 'react-native';
import type {StatusTone} from '../utils/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {IconTile} from './IconTile';

export interface MenuRowProps extends Pick<PressableProps, 'role' | 'aria-checked'> {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: IconName;
  tone?: StatusTone;
  isDisabled?: boolean;
  /** Defaults to a chevron. */
  trailing?: ReactNode;
}

/** A pressable row inside a card or sheet. */
export function MenuRow({
  label,
  onPress,
  description,
  icon,
  tone,
  isDisabled = false,
  trailing = <Icon name="chevron-right" tone="muted" />,
  ...accessibilityProps
}: MenuRowProps): React.JSX.Element {
  return (
    <Pressable
      role="button"
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center gap-3 active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1">
        <AppText variant="strong" tone={tone === 'danger' ? tone : 'foreground'}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="secondary" tone="muted">
            {description}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </Pressable>
  );
}
