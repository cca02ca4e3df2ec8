import {Text, type TextProps} from 'react-native';
import {TEXT_CLASSES, type Tone} from '../utils/theme';

const VARIANT_CLASSES = {
  total: 'font-extrabold text-total',
  title: 'font-extrabold text-title',
  heading: 'font-extrabold text-heading',
  strong: 'font-semibold text-body',
  body: 'font-regular text-body',
  secondary: 'font-regular text-secondary',
  caption: 'font-semibold text-label',
  label: 'font-extrabold text-label uppercase',
};

export interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
}

/** `variant` sets the font and `tone` the colour; `className` is for layout. */
export function AppText({
  variant = 'body',
  tone = 'foreground',
  className = '',
  ...textProps
}: AppTextProps): React.JSX.Element {
  return (
    <Text
      className={`${VARIANT_CLASSES[variant]} ${TEXT_CLASSES[tone]} ${className}`}
      {...textProps}
    />
  );
}
