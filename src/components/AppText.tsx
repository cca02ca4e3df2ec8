import {Text, type TextProps} from 'react-native';
import {TEXT_CLASSES, type Tone} from '../utils/theme';

// Like Android's nonlinear font scaling, the limits let small text grow the most.
const VARIANTS = {
  total: {fontClass: 'font-extrabold text-total', maxScale: 1.25},
  title: {fontClass: 'font-extrabold text-title', maxScale: 1.6},
  heading: {fontClass: 'font-extrabold text-heading', maxScale: 1.75},
  strong: {fontClass: 'font-semibold text-body', maxScale: 1.8},
  body: {fontClass: 'font-regular text-body', maxScale: 1.8},
  secondary: {fontClass: 'font-regular text-secondary', maxScale: 2},
  caption: {fontClass: 'font-semibold text-label', maxScale: 2},
  label: {fontClass: 'font-extrabold text-label uppercase', maxScale: 2},
};

/** For text in a control or bar, which shares a row or cannot scroll. */
export const MAX_CONTROL_FONT_SCALE = 1.4;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

/** `variant` sets the font and `tone` the colour; `className` is for layout. */
export function AppText({
  variant = 'body',
  tone = 'foreground',
  className = '',
  ...textProps
}: AppTextProps): React.JSX.Element {
  const {fontClass, maxScale} = VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      className={`${fontClass} ${TEXT_CLASSES[tone]} ${className}`}
      {...textProps}
    />
  );
}
