import {createContext, useContext, useEffect, useState, type PropsWithChildren} from 'react';
import {AccessibilityInfo} from 'react-native';
import type {StatusTone} from '../utils/theme';
import {useRequiredContext} from './useRequiredContext';

const TOAST_DURATION_MS = 4000;

export interface ToastMessage {
  tone: StatusTone;
  message: string;
  title?: string;
  onPress?: () => void;
}

/** Replaces the visible toast; null hides it. */
type ShowToast = (toast: ToastMessage | null) => void;

const VisibleToastContext = createContext<ToastMessage | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({children}: PropsWithChildren): React.JSX.Element {
  const [toast, setToast] = useState<ToastMessage | null>(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <VisibleToastContext value={toast}>{children}</VisibleToastContext>
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}

export function useVisibleToast(): ToastMessage | null {
  return useContext(VisibleToastContext);
}
