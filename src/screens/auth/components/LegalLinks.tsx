import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {useOpenLegalPage} from '../../../hooks/useOpenLegalPage';

export function LegalLinks(): React.JSX.Element {
  const {t} = useTranslation(['auth', 'common']);
  const openLegalPage = useOpenLegalPage();

  return (
    <View>
      <AppText variant="secondary" tone="muted" className="text-center">
        {t('consent')}
      </AppText>
      <View className="flex-row flex-wrap justify-center">
        <AppButton
          variant="text"
          label={t('common:legal.terms')}
          onPress={() => openLegalPage('terms')}
        />
        <AppButton
          variant="text"
          label={t('common:legal.privacy')}
          onPress={() => openLegalPage('privacy')}
        />
      </View>
    </View>
  );
}
