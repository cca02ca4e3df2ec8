import type {Message} from '@gallihaat/models/chat';
import type {ChatEventOrigin, OrderStateEvent} from '@gallihaat/models/socketEvents';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '../context/currentUserContext';
import {useIsOnline} from '../context/networkStatusContext';
import {useAppSelector, useReduxStore} from '../hooks/reduxHooks';
import {useMessagePreview} from '../hooks/useMessagePreview';
import {startRealtimeSession} from './realtimeSession';
import {usePushNotifications} from './usePushNotifications';
import {useShowAlert} from './useShowAlert';

const WARNING_ACTIONS: OrderStateEvent['action'][] = [
  'cancel',
  'reject',
  'mark_returned',
  'dispute',
];

/** Runs the socket and its alerts. It is mounted while a user is signed in, and no longer. */
export function RealtimeSync(): null {
  const {t} = useTranslation('alerts');
  const reduxStore = useReduxStore();
  const language = useAppSelector(state => state.preferences.language);
  const isOnline = useIsOnline();
  const userId = useCurrentUser().id;
  const getMessagePreview = useMessagePreview();
  const showAlert = useShowAlert();
  usePushNotifications();

  const alertOrderEvent = useEffectEvent(({orderId, action, actorId}: OrderStateEvent) => {
    if (actorId !== userId) {
      const tone = WARNING_ACTIONS.includes(action) ? 'warning' : 'accent';
      showAlert({orderId}, {tone, message: t(`order.${action}`)});
    }
  });

  const alertMessage = useEffectEvent((message: Message, origin: ChatEventOrigin) => {
    if (origin.actorId !== userId) {
      const preview = getMessagePreview(message);
      showAlert(origin, {tone: 'accent', title: origin.peerName, message: preview});
    }
  });

  const alertProposalAnswer = useEffectEvent((proposal: Message, origin: ChatEventOrigin) => {
    if (origin.actorId !== userId && proposal.senderId === userId) {
      const isAccepted = proposal.proposalState === 'accepted';
      showAlert(origin, {
        tone: isAccepted ? 'success' : 'warning',
        title: origin.peerName,
        message: t(isAccepted ? 'proposalAccepted' : 'proposalRejected', {
          proposal: getMessagePreview(proposal),
        }),
      });
    }
  });

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    const {socket, stopSession} = startRealtimeSession(reduxStore, language);
    socket.on('order:state', event => alertOrderEvent(event));
    socket.on('message:new', (message, origin) => alertMessage(message, origin));
    socket.on('proposal:update', (proposal, origin) => alertProposalAnswer(proposal, origin));
    return stopSession;
  }, [isOnline, language, reduxStore]);

  return null;
}
