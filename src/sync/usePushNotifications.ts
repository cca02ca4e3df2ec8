import {useEffect, useEffectEvent} from 'react';
import {useCurrentUser} from '../context/currentUserContext';
import {useIsOnline} from '../context/networkStatusContext';
import {usePlatformServices} from '../context/platformContext';
import {useShowToast} from '../context/toastContext';
import {useAppDispatch} from '../hooks/reduxHooks';
import type {PushMessage} from '../platform/platformServices';
import {chatApi} from '../services/chatApi';
import {useUpdateCurrentUserMutation} from '../services/usersApi';
import {useShowAlert} from './useShowAlert';

/** Saves the device's push token to the user, and shows push messages as alerts. */
export function usePushNotifications(): void {
  const dispatch = useAppDispatch();
  const {pushGateway} = usePlatformServices();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const showAlert = useShowAlert();
  const showToast = useShowToast();
  const [updateCurrentUser] = useUpdateCurrentUserMutation();

  const registerDevice = useEffectEvent(async () => {
    // The app works without push, so a failed registration is not an error.
    const pushToken = await pushGateway.register().catch(() => null);
    if (pushToken && pushToken !== user.pushToken) {
      await updateCurrentUser({pushToken});
    }
  });

  const showPushMessage = useEffectEvent(async ({title, body, orderId, threadId}: PushMessage) => {
    const toast = {tone: 'accent', title, message: body} as const;
    if (orderId) {
      showAlert({orderId}, toast);
    } else if (threadId) {
      const {data: thread} = await dispatch(
        chatApi.endpoints.getThread.initiate(threadId, {subscribe: false}),
      );
      if (thread) {
        showAlert(thread, toast);
      }
    } else {
      showToast(toast);
    }
  });

  useEffect(() => {
    if (isOnline) {
      registerDevice();
    }
  }, [isOnline]);

  useEffect(() => pushGateway.onMessage(message => showPushMessage(message)), [pushGateway]);
}
