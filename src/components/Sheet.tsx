import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppButton, type AppButtonProps} from './AppButton';
import {AppText, MAX_CONTROL_FONT_SCALE} from './AppText';
import {ErrorBanner} from './ErrorBanner';
import {IconButton} from './IconButton';
import {OfflineBanner} from './OfflineBanner';
import {SheetLayer} from './SheetLayer';
import {SheetScrollView} from './SheetScrollView';

export interface SheetProps extends PropsWithChildren {
  title: string;
  /** Called by the close and cancel buttons, the scrim and Android's back button. */
  onClose: () => void;
  /** The main button, beside a cancel button. */
  action?: AppButtonProps;
  cancelLabel?: string;
  /** The error of the action's request, shown above the buttons with a retry. */
  error?: unknown;
  /** Gives `children` the full height and no scroll view, for a virtualized list. */
  hasList?: boolean;
}

/**
 * A bottom sheet, open while it is mounted. A sheet that opens over another must be its child,
 * because iOS presents only one modal from each parent.
 */
export function Sheet({
  title,
  onClose,
  action,
  cancelLabel,
  error,
  hasList = false,
  children,
}: SheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <SheetLayer label={title} onClose={onClose}>
      <View className="flex-1 justify-end" style={{paddingTop: insets.top + 24}}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
        <View
          className={`shrink rounded-t-sheet bg-surface ${hasList ? 'grow' : ''}`}
          style={{paddingBottom: insets.bottom}}>
          <View className="mt-2 h-1 w-10 self-center rounded-full bg-muted/40" />
          <View className="flex-row items-center pl-4 pr-1">
            <AppText
              role="heading"
              variant="title"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              className="flex-1 py-2">
              {title}
            </AppText>
            <IconButton icon="close" tone="muted" label={t('close')} onPress={onClose} />
          </View>
          {action?.requiresNetwork && <OfflineBanner />}
          {hasList ? (
            <View className="flex-1">{children}</View>
          ) : (
            <SheetScrollView>{children}</SheetScrollView>
          )}
          {action && (
            <View className="gap-3 border-t border-border px-4 py-3">
              <ErrorBanner error={error} onRetry={action.onPress} />
              <View className="flex-row gap-3">
                <AppButton
                  variant="neutral"
                  label={cancelLabel ?? t('cancel')}
                  onPress={onClose}
                  className="flex-1"
                />
                <AppButton {...action} className="flex-[2]" />
              </View>
            </View>
          )}
        </View>
      </View>
    </SheetLayer>
  );
}
