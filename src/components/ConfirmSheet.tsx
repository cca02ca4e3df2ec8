import {useTranslation} from 'react-i18next';
import type {AppButtonProps} from './AppButton';
import {AppText} from './AppText';
import {Sheet, type SheetProps} from './Sheet';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  action: AppButtonProps;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  message,
  action,
  children,
  ...sheetProps
}: ConfirmSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <Sheet cancelLabel={t('goBack')} action={{variant: 'danger', ...action}} {...sheetProps}>
      <AppText>{message}</AppText>
      {children}
    </Sheet>
  );
}
