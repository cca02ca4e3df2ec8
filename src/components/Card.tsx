import type {PropsWithChildren} from 'react';
import {Pressable, View} from 'react-native';

const CARD_CLASS = 'overflow-hidden rounded-card border border-border bg-surface';

interface CardProps extends PropsWithChildren {
  /** Makes the whole card one button, so `children` must not contain another control. */
  onPress?: () => void;
  /** Replaces the default padding and gap. */
  className?: string;
}

export function Card({onPress, className = 'gap-3 p-4', children}: CardProps): React.JSX.Element {
  if (!onPress) {
    return <View className={`${CARD_CLASS} ${className}`}>{children}</View>;
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${CARD_CLASS} active:opacity-70 ${className}`}>
      {children}
    </Pressable>
  );
}
