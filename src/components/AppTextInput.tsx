import type {Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {usePalette} from '../context/colorSchemeContext';

const MAX_INPUT_FONT_SCALE = 1.75;

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A borderless input in the app's font and colours, which fills a row. */
export function AppTextInput({
  className = '',
  ...inputProps
}: AppTextInputProps): React.JSX.Element {
  const palette = usePalette();
  // No line height: iOS misplaces single-line input text that has one.
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
      placeholderTextColor={palette.muted}
      cursorColor={palette.accent}
      className={`min-w-0 flex-1 px-0 py-2.5 font-regular text-[16px] text-foreground ${className}`}
      {...inputProps}
    />
  );
}
