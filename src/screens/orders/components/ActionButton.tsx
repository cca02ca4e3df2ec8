import {AppButton, type AppButtonProps} from '../../../components/AppButton';
import {ErrorBanner} from '../../../components/ErrorBanner';
import type {OrderActionInput} from '../../../services/ordersApi';
import {useOrderAction} from '../useOrderAction';

export interface ActionButtonProps extends Omit<AppButtonProps, 'onPress'> {
  orderId: string;
  input: OrderActionInput;
}

/** Performs an order action with one press. A failure shows above the button. */
export function ActionButton({
  orderId,
  input,
  onSuccess,
  ...buttonProps
}: ActionButtonProps & {onSuccess?: () => void}): React.JSX.Element {
  const {sendAction, error, isLoading} = useOrderAction(orderId, onSuccess);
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
