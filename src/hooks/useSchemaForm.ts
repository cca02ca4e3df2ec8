import {describeIssue} from '@gallihaat/models/validation';
import {toNestErrors} from '@hookform/resolvers';
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';

/** A form that validates with `schema` and translates its errors. `handleSubmit` gets the output. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const {t} = useTranslation('validation');

  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: (values, _context, options) => {
      const result = schema.safeParse(values);
      if (result.success) {
        return {values: result.data, errors: {}};
      }
      const errorsByPath: Record<string, FieldError> = {};
      for (const issue of result.error.issues) {
        const {key, limit} = describeIssue(issue);
        errorsByPath[issue.path.join('.')] ??= {type: issue.code, message: t(key, {limit})};
      }
      return {values: {}, errors: toNestErrors(errorsByPath, options)};
    },
  });
}
