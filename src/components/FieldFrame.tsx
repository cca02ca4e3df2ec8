import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';
import {FieldError} from './FieldError';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  className?: string;
}

export const FIELD_BOX_CLASS =
  'min-h-14 flex-row items-center gap-2 rounded-control border bg-surface px-3';

/** The label above a form control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  errorMessage,
  className = '',
  children,
}: PropsWithChildren<FieldFrameProps>): React.JSX.Element {
  return (
    <View className={`gap-1 ${className}`}>
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      {children}
      <FieldError message={errorMessage} />
      {hint && !errorMessage ? (
        <AppText variant="secondary" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
