import type {Store} from '@gallihaat/models/store';
import {useRef, useState, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import type {View} from 'react-native';
import {usePlatformServices} from '../../context/platformContext';
import {useShowToast} from '../../context/toastContext';
import type {ShareResult, ShareTarget} from '../../platform/platformServices';

interface CardSharing {
  cardRef: RefObject<View | null>;
  /** The target for which the card is being captured. */
  capturingTarget: ShareTarget | null;
  shareCard: (target: ShareTarget) => Promise<void>;
}

export function useCardSharing(store: Store): CardSharing {
  const {t} = useTranslation('sharing');
  const {viewCapture, shareSheet, crashReporter} = usePlatformServices();
  const showToast = useShowToast();
  const cardRef = useRef<View>(null);
  const [capturingTarget, setCapturingTarget] = useState<ShareTarget | null>(null);

  async function captureCard(): Promise<string | null> {
    try {
      return cardRef.current && (await viewCapture.captureView(cardRef.current));
    } catch (error) {
      crashReporter.reportError(error);
      return null;
    }
  }

  function shareImage(dataUrl: string, target: ShareTarget): Promise<ShareResult> {
    const message = [store.name, t('message'), store.shareUrl].join('\n');
    const file = {dataUrl, name: 'GalliHaat.png', mimeType: 'image/png'};
    return shareSheet.shareContent({message, file}, target);
  }

  async function shareCard(target: ShareTarget): Promise<void> {
    setCapturingTarget(target);
    const dataUrl = await captureCard();
    setCapturingTarget(null);
    const result = dataUrl ? await shareImage(dataUrl, target) : 'failed';
    // `shared` only means that the other app opened, so like `dismissed` it gets no confirmation.
    if (result === 'not_installed') {
      showToast({tone: 'warning', message: t('notInstalled', {app: t(`targets.${target}`)})});
    } else if (result === 'failed') {
      showToast({tone: 'danger', message: t('failed')});
    }
  }

  return {cardRef, capturingTarget, shareCard};
}
