import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {AppButton, type AppButtonProps} from './AppButton';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  message: string;
  title?: string;
  action?: AppButtonProps;
}

export function EmptyState({
  icon,
  message,
  title,
  action,
  children,
}: EmptyStateProps): React.JSX.Element {
  return (
    <View className="grow items-center justify-center gap-3 px-6 py-8">
      <View className="h-20 w-20 items-center justify-center rounded-chart bg-accent/10">
        <Icon name={icon} size={40} tone="accent" />
      </View>
      {title ? (
        <AppText variant="title" className="text-center">
          {title}
        </AppText>
      ) : null}
      <AppText tone="muted" className="text-center">
        {message}
      </AppText>
      {action && <AppButton className="min-w-40" {...action} />}
      {children}
    </View>
  );
}
