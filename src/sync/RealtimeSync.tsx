import {useEffect, useState} from 'react';
import {useIsOnline} from '../context/networkStatusContext';
import {useAppSelector, useReduxStore} from '../hooks/reduxHooks';
import {startRealtimeSession} from './realtimeSession';
import type {RealtimeSocket} from './socketConnection';

/** Mounted while a user is signed in, so sign-out closes the socket. */
export function RealtimeSync(): null {
  const reduxStore = useReduxStore();
  const language = useAppSelector(state => state.preferences.language);
  const isOnline = useIsOnline();
  const [, setSocket] = useState<RealtimeSocket | null>(null);

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    const session = startRealtimeSession(reduxStore, language);
    setSocket(session.socket);
    return session.stopSession;
  }, [isOnline, language, reduxStore]);

  return null;
}
