import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';
import {Card} from './Card';

interface HeaderCardProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  leading: ReactNode;
  trailing?: ReactNode;
}

/** The summary at the top of a detail screen. */
export function HeaderCard({
  title,
  subtitle,
  leading,
  trailing,
  children,
}: HeaderCardProps): React.JSX.Element {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {leading}
        <View className="flex-1">
          <AppText variant="title">{title}</AppText>
          {subtitle ? (
            <AppText variant="secondary" tone="muted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </View>
      {children}
    </Card>
  );
}
