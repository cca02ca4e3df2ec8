import type {PropsWithChildren, ReactNode} from 'react';
import {PixelRatio, View} from 'react-native';
import {AppText} from './AppText';
import {Card} from './Card';
import {Icon} from './Icon';

interface RowCardProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A list row. `children` go under the subtitle. */
export function RowCard({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  children,
}: RowCardProps): React.JSX.Element {
  const maxLineCount = Math.ceil(2 * PixelRatio.getFontScale());
  return (
    <Card onPress={onPress} className="min-h-16 flex-row items-center gap-3 p-3">
      {leading}
      <View className="flex-1">
        <AppText variant="heading" numberOfLines={maxLineCount}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" tone="muted" numberOfLines={maxLineCount}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" tone="muted" />)}
    </Card>
  );
}
