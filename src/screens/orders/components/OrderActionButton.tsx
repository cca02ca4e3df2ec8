import type {OrderDetail} from '@gallihaat/models/order';
import {AppButton, type AppButtonProps} from '../../../components/AppButton';
import {ErrorBanner} from '../../../components/ErrorBanner';
import type {OrderActionInput} from '../../../services/ordersApi';
import {useOrderAction} from '../useOrderAction';

interface OrderActionButtonProps extends Omit<AppButtonProps, 'onPress'> {
  order: OrderDetail;
  input: OrderActionInput;
  onSuccess?: () => void;
}

/** Performs an order action with one press. A failure shows above the button. */
export function OrderActionButton({
  order,
  input,
  onSuccess,
  ...buttonProps
}: OrderActionButtonProps): React.JSX.Element {
  const {sendAction, error, isLoading} = useOrderAction(order, onSuccess);
  return (
    <>
      <ErrorBanner error={error} onRetry={() => sendAction(input)} />
      <AppButton
        requiresNetwork
        isLoading={isLoading}
        onPress={() => sendAction(input)}
        {...buttonProps}
      />
    </>
  );
}
