import {useState} from 'react';
import {useShowToast} from '../context/toastContext';
import {ConfirmSheet} from './ConfirmSheet';

interface ConfirmRequestSheetProps {
  title: string;
  message: string;
  actionLabel: string;
  successMessage: string;
  sendRequest: () => Promise<{error?: unknown}>;
  /** Defaults to `onClose`. */
  onSuccess?: () => void;
  onClose: () => void;
}

/** Asks before a destructive mutation, and stays open with the error if it fails. */
export function ConfirmRequestSheet({
  actionLabel,
  successMessage,
  sendRequest,
  onClose,
  onSuccess = onClose,
  ...sheetProps
}: ConfirmRequestSheetProps): React.JSX.Element {
  const showToast = useShowToast();
  const [attempt, setAttempt] = useState<{isLoading: boolean; error?: unknown}>({isLoading: false});

  async function confirmRequest(): Promise<void> {
    setAttempt({isLoading: true});
    const {error} = await sendRequest();
    setAttempt({isLoading: false, error});
    if (!error) {
      showToast({tone: 'success', message: successMessage});
      onSuccess();
    }
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      action={{
        label: actionLabel,
        requiresNetwork: true,
        isLoading: attempt.isLoading,
        onPress: confirmRequest,
      }}
      error={attempt.error}
      onClose={onClose}
    />
  );
}
