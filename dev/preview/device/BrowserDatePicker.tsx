import {useState} from 'react';
import type {DatePickerProps} from '../../../src/platform/platformServices';
import {SystemDialog} from './SystemDialog';

export function BrowserDatePicker({
  value,
  minimumDate,
  maximumDate,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps): React.JSX.Element {
  const [date, setDate] = useState(value);

  return (
    <SystemDialog
      title="Date picker"
      buttonLabels={[cancelLabel, confirmLabel]}
      onClose={buttonLabel => (buttonLabel === confirmLabel ? onConfirm(date) : onCancel())}>
      <input
        type="date"
        aria-label="Date"
        required
        value={date}
        min={minimumDate}
        max={maximumDate}
        onChange={event => setDate(event.target.value)}
      />
    </SystemDialog>
  );
}
