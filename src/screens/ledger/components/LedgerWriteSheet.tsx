import type {AppButtonProps} from '../../../components/AppButton';
import {FormSheet} from '../../../components/FormSheet';
import type {SheetProps} from '../../../components/Sheet';

interface LedgerWriteSheetProps extends SheetProps {
  action: AppButtonProps;
  isDirty: boolean;
}

/** A submitted write cannot be withdrawn, so closing the sheet then does not offer to discard it. */
export function LedgerWriteSheet({
  action,
  isDirty,
  ...sheetProps
}: LedgerWriteSheetProps): React.JSX.Element {
  return (
    <FormSheet
      {...sheetProps}
      isDirty={isDirty && !action.isLoading}
      action={{...action, requiresNetwork: true}}
    />
  );
}
