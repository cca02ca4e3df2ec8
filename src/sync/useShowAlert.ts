import {isSameThread, type ThreadKey} from '@gallihaat/models/chat';
import {AppState} from 'react-native';
import {usePlatformServices} from '../context/platformContext';
import {useShowToast, type ToastMessage} from '../context/toastContext';
import {useAppSelector} from '../hooks/reduxHooks';
import {navigationRef, openScreen} from '../navigations/navigationRef';

/** What an alert is about, and what pressing it opens. */
type AlertTarget = {orderId: string} | ThreadKey;

function isTargetInView(target: AlertTarget): boolean {
  const route: {name: string; params?: object} | undefined = navigationRef.getCurrentRoute();
  if (!route || AppState.currentState === 'background') {
    return false;
  }
  return 'orderId' in target
    ? route.name === 'OrderDetail' && (route.params as typeof target).orderId === target.orderId
    : route.name === 'Thread' && isSameThread(route.params as ThreadKey, target);
}

function openTarget(target: AlertTarget): void {
  if ('orderId' in target) {
    openScreen('OrderDetail', {orderId: target.orderId});
  } else {
    openScreen('Thread', {storeId: target.storeId, buyerId: target.buyerId});
  }
}

/** Returns a function that shows a toast and vibrates, as far as the user's switches allow. */
export function useShowAlert(): (target: AlertTarget, toast: ToastMessage) => void {
  const preferences = useAppSelector(state => state.preferences);
  const {vibration} = usePlatformServices();
  const showToast = useShowToast();

  return (target, toast) => {
    const isEnabled =
      'orderId' in target ? preferences.isOrderAlertEnabled : preferences.isMessageAlertEnabled;
    if (!isEnabled || isTargetInView(target)) {
      return;
    }
    showToast({...toast, onPress: () => openTarget(target)});
    if (preferences.isVibrationEnabled) {
      vibration.vibrate();
    }
  };
}
