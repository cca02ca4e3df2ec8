import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {TextField, type TextFieldProps} from './TextField';

interface FormTextFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
}

/** A TextField bound to a form. The schema normalizes the text on submit, never while typing. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Input, Output>): React.JSX.Element {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      errorMessage={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

/** For a field validated by `amountFieldSchema`. */
export function FormAmountField<Input extends FieldValues, Output>(
  props: FormTextFieldProps<Input, Output>,
): React.JSX.Element {
  return <FormTextField prefix="₹" keyboardType="decimal-pad" {...props} />;
}
