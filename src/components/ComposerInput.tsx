import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {AppTextInput} from './AppTextInput';

interface ComposerInputProps extends PropsWithChildren {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  className?: string;
}

/** The growing text box of a message or comment. `children` are its trailing buttons. */
export function ComposerInput({
  label,
  className = '',
  children,
  ...inputProps
}: ComposerInputProps): React.JSX.Element {
  return (
    <View
      className={`flex-row items-end rounded-chart border border-muted bg-background pl-4 ${className}`}>
      <AppTextInput
        multiline
        aria-label={label}
        placeholder={label}
        className="max-h-32 self-center"
        {...inputProps}
      />
      {children}
    </View>
  );
}
