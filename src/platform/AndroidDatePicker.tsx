import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {formatPickerDate, parsePickerDates} from './pickerDates';
import type {DatePickerProps} from './platformServices';

/** Opens the dialog once. The library's component resets the selection whenever a callback changes. */
export function AndroidDatePicker(props: DatePickerProps): null {
  const confirmDate = useEffectEvent((date: Date) => props.onConfirm(formatPickerDate(date)));
  const cancelDialog = useEffectEvent(() => props.onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...parsePickerDates(props),
      mode: 'date',
      positiveButton: {label: props.confirmLabel},
      negativeButton: {label: props.cancelLabel},
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
