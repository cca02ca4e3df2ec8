import {useEffect, useState} from 'react';
import type {DefaultValues, FieldValues, UseFormReturn} from 'react-hook-form';
import type {z} from 'zod';
import {draftDiscarded, draftSaved} from '../features/draftsSlice';
import {useReduxStore} from './reduxHooks';
import {useSchemaForm} from './useSchemaForm';

/** A form whose values persist under `draftKey`, across screens and restarts, until `discardDraft`. */
export function useDraftForm<Input extends FieldValues, Output>(
  draftKey: string,
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): {form: UseFormReturn<Input, unknown, Output>; discardDraft: () => void} {
  const reduxStore = useReduxStore();
  const [savedValues] = useState((): Partial<Input> =>
    JSON.parse(reduxStore.getState().drafts[draftKey] ?? '{}'),
  );
  const form = useSchemaForm(schema, {...defaultValues, ...savedValues});

  useEffect(() => {
    const subscription = form.watch(values => {
      reduxStore.dispatch(draftSaved({draftKey, json: JSON.stringify(values)}));
    });
    return subscription.unsubscribe;
  }, [draftKey, form, reduxStore]);

  return {form, discardDraft: () => reduxStore.dispatch(draftDiscarded(draftKey))};
}
