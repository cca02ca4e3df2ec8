import {ActivityIndicator, Pressable} from 'react-native';
import {usePalette} from '../context/colorSchemeContext';
import {useIsOnline} from '../context/networkStatusContext';
import type {Tone} from '../utils/theme';
import {AppText, MAX_CONTROL_FONT_SCALE} from './AppText';
import {Icon, type IconName} from './Icon';

const VARIANTS = {
  primary: {containerClass: 'bg-primary', tone: 'on-primary'},
  secondary: {containerClass: 'bg-accent/10', tone: 'accent'},
  neutral: {containerClass: 'bg-foreground/10', tone: 'foreground'},
  success: {containerClass: 'bg-success/10', tone: 'success'},
  danger: {containerClass: 'bg-danger/10', tone: 'danger'},
  text: {containerClass: '', tone: 'accent'},
} satisfies Record<string, {containerClass: string; tone: Tone}>;

export interface AppButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** For screen readers, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button offline; the offline banner gives the reason. */
  requiresNetwork?: boolean;
  className?: string;
}

export function AppButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isLoading = false,
  isDisabled = false,
  requiresNetwork = false,
  className = '',
}: AppButtonProps): React.JSX.Element {
  const palette = usePalette();
  const isOnline = useIsOnline();
  const {containerClass, tone} = VARIANTS[variant];
  const isUnavailable = isDisabled || (requiresNetwork && !isOnline);

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isUnavailable || isLoading}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-control px-3 py-2 active:opacity-70 ${containerClass} ${isUnavailable ? 'opacity-40' : ''} ${className}`}>
      {isLoading && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {icon && !isLoading && <Icon name={icon} size={20} tone={tone} />}
      <AppText
        variant="heading"
        tone={tone}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
