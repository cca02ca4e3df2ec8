import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsOnline} from '../context/networkStatusContext';
import {AppText, MAX_CONTROL_FONT_SCALE} from './AppText';
import {Icon} from './Icon';

export function OfflineBanner(): React.JSX.Element | null {
  const {t} = useTranslation();
  if (useIsOnline()) {
    return null;
  }
  return (
    <View
      role="alert"
      aria-live="polite"
      className="flex-row items-center gap-2 bg-warning-tint/15 px-4 py-2">
      <Icon name="wifi-off" size={18} tone="warning" />
      <AppText
        variant="secondary"
        tone="warning"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="flex-1">
        {t('offlineBanner')}
      </AppText>
    </View>
  );
}
