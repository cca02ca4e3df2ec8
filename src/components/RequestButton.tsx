import {useState} from 'react';
import {useShowErrorToast} from '../hooks/useErrorMessage';
import {AppButton, type AppButtonProps} from './AppButton';

interface RequestButtonProps extends Omit<AppButtonProps, 'onPress' | 'isLoading'> {
  sendRequest: () => Promise<{error?: unknown}>;
}

/** Runs a mutation that needs no confirmation, and shows its failure in a toast. */
export function RequestButton({
  sendRequest,
  ...buttonProps
}: RequestButtonProps): React.JSX.Element {
  const showErrorToast = useShowErrorToast();
  const [isLoading, setIsLoading] = useState(false);

  async function runRequest(): Promise<void> {
    setIsLoading(true);
    const {error} = await sendRequest();
    setIsLoading(false);
    if (error) {
      showErrorToast(error);
    }
  }

  return <AppButton requiresNetwork {...buttonProps} isLoading={isLoading} onPress={runRequest} />;
}
