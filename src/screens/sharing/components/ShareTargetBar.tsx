import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {FooterBar} from '../../../components/FooterBar';
import {usePlatformServices} from '../../../context/platformContext';
import type {ShareTarget} from '../../../platform/platformServices';

interface ShareTargetBarProps {
  isCardReady: boolean;
  capturingTarget: ShareTarget | null;
  onShare: (target: ShareTarget) => void;
}

export function ShareTargetBar({
  isCardReady,
  capturingTarget,
  onShare,
}: ShareTargetBarProps): React.JSX.Element {
  const {t} = useTranslation('sharing');
  const {shareSheet} = usePlatformServices();
  const otherTargets = shareSheet.supportedTargets.filter(target => target !== 'whatsapp');

  return (
    <FooterBar>
      <AppButton
        icon="whatsapp"
        label={isCardReady ? t('sendOnWhatsApp') : t('preparing')}
        isLoading={!isCardReady || capturingTarget === 'whatsapp'}
        isDisabled={capturingTarget !== null}
        onPress={() => onShare('whatsapp')}
      />
      <View className="flex-row gap-2">
        {otherTargets.map(target => (
          <AppButton
            key={target}
            variant="secondary"
            label={t(`targets.${target}`)}
            isLoading={capturingTarget === target}
            isDisabled={!isCardReady || capturingTarget !== null}
            onPress={() => onShare(target)}
            className="shrink grow"
          />
        ))}
      </View>
    </FooterBar>
  );
}
