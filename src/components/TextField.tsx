import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';
import {AppTextInput, type AppTextInputProps} from './AppTextInput';
import {FIELD_BOX_CLASS, FieldFrame, type FieldFrameProps} from './FieldFrame';

export interface TextFieldProps
  extends FieldFrameProps, Omit<AppTextInputProps, 'onFocus' | 'onBlur'> {
  /** Fixed text before the input, such as `₹`. */
  prefix?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  errorMessage,
  className,
  prefix,
  trailing,
  ...inputProps
}: TextFieldProps): React.JSX.Element {
  const [isFocused, setIsFocused] = useState(false);
  const borderClass = isFocused ? 'border-accent' : 'border-muted';

  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage} className={className}>
      <View className={`${FIELD_BOX_CLASS} ${errorMessage ? 'border-danger' : borderClass}`}>
        {prefix ? (
          <AppText variant="heading" tone="muted">
            {prefix}
          </AppText>
        ) : null}
        <AppTextInput
          aria-label={label}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={inputProps.multiline ? 'min-h-24' : 'self-stretch'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}
