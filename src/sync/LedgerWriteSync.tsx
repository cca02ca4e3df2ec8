import {useEffect} from 'react';
import {useIsOnline} from '../context/networkStatusContext';
import {useUnconfirmedLedgerWrite} from '../hooks/useLedgerWrite';

// Longer than the request timeout, so that attempts do not overlap.
const RETRY_INTERVAL_MS = 30_000;

/** Resends an unconfirmed ledger write, on any screen, until the server answers it. */
export function LedgerWriteSync(): null {
  const isOnline = useIsOnline();
  const {write, refusal, resendWrite} = useUnconfirmedLedgerWrite();
  const shouldResend = isOnline && write !== undefined && !refusal;

  useEffect(() => {
    if (!shouldResend) {
      return undefined;
    }
    resendWrite();
    const timer = setInterval(resendWrite, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [resendWrite, shouldResend]);

  return null;
}
