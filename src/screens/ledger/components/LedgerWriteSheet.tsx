import {useTranslation} from 'react-i18next';
import type {AppButtonProps} from '../../../components/AppButton';
import {FormSheet} from '../../../components/FormSheet';
import type {SheetProps} from '../../../components/Sheet';

interface LedgerWriteSheetProps extends SheetProps {
  action: AppButtonProps;
  isDirty: boolean;
}

/** A submitted write cannot be withdrawn, so the sheet then offers neither to cancel nor to discard. */
export function LedgerWriteSheet({
  action,
  isDirty,
  ...sheetProps
}: LedgerWriteSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <FormSheet
      {...sheetProps}
      isDirty={isDirty && !action.isLoading}
      cancelLabel={t(action.isLoading ? 'close' : 'cancel')}
      action={{...action, requiresNetwork: true}}
    />
  );
}
