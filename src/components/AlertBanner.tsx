import type {PropsWithChildren} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useErrorAnnouncement} from '../hooks/useErrorAnnouncement';
import {TINT_CLASSES, type StatusTone} from '../utils/theme';
import {AppButton} from './AppButton';
import {AppText} from './AppText';
import {Icon, STATUS_ICONS, type IconName} from './Icon';

// Larger text needs the banner's full width, so the action moves under the message.
const MAX_INLINE_ACTION_FONT_SCALE = 1.2;

interface AlertBannerProps extends PropsWithChildren {
  tone: StatusTone;
  message: string;
  title?: string;
  icon?: IconName;
  action?: {label: string; onPress: () => void};
}

export function AlertBanner({
  tone,
  message,
  title,
  icon = STATUS_ICONS[tone],
  action,
  children,
}: AlertBannerProps): React.JSX.Element {
  const isActionInline = useWindowDimensions().fontScale <= MAX_INLINE_ACTION_FONT_SCALE;
  useErrorAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      role="alert"
      aria-live="polite"
      className={`flex-row items-center gap-3 rounded-control px-3 ${TINT_CLASSES[tone]}`}>
      <Icon name={icon} tone={tone} />
      <View className="flex-1 py-3">
        {title ? (
          <AppText variant="heading" tone={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText>{message}</AppText>
        {children}
        {action && !isActionInline && (
          <AppButton variant="text" className="-mb-2 self-end" {...action} />
        )}
      </View>
      {action && isActionInline && (
        <AppButton variant="text" className="-mr-2 max-w-[40%]" {...action} />
      )}
    </View>
  );
}
