import {formatMoney} from '@gallihaat/models/money';
import type {OrderDetail} from '@gallihaat/models/order';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppButtonProps} from '../../../components/AppButton';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {useOrderAction} from '../useOrderAction';
import {SheetButton} from './SheetButton';

interface ConfirmedActionProps extends PropsWithChildren, Pick<AppButtonProps, 'className'> {
  order: OrderDetail;
  action: 'cancel' | 'reject' | 'mark_returned' | 'dispute' | 'refund' | 'charge_to_ledger';
  variant: 'primary' | 'danger';
  /** The amount that the label and the question name. */
  amountMinor?: number;
}

function ActionConfirmSheet({
  order,
  action,
  variant,
  amountMinor = 0,
  label,
  onClose,
  children,
}: ConfirmedActionProps & {label: string; onClose: () => void}): React.JSX.Element {
  const {t} = useTranslation('orders');
  const {sendAction, error, isLoading} = useOrderAction(order, onClose);
  return (
    <ConfirmSheet
      title={t(`confirmations.${action}.title`)}
      message={t(`confirmations.${action}.message`, {amount: formatMoney(amountMinor)})}
      action={{
        label,
        variant,
        isLoading,
        requiresNetwork: true,
        onPress: () => sendAction({action}),
      }}
      error={error}
      onClose={onClose}>
      {children}
    </ConfirmSheet>
  );
}

/** Asks before it performs `action`. `children` go under the question. */
export function ConfirmedActionButton(props: ConfirmedActionProps): React.JSX.Element {
  const {t} = useTranslation('orders');
  const {action, amountMinor = 0, variant, className} = props;
  const label = t(`actions.${action}`, {amount: formatMoney(amountMinor)});
  return (
    <SheetButton label={label} variant={variant} className={className}>
      {closeSheet => <ActionConfirmSheet {...props} label={label} onClose={closeSheet} />}
    </SheetButton>
  );
}
