import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {LanguageControl} from '../../components/LanguageControl';
import {OfflineBanner} from '../../components/OfflineBanner';
import {ScrollContent} from '../../components/ScrollContent';
import {CodeForm} from './components/CodeForm';
import {LegalLinks} from './components/LegalLinks';
import {PhoneForm} from './components/PhoneForm';

const LOGO_SIZE = {width: 64, height: 64};

export function SignInScreen(): React.JSX.Element {
  const {t} = useTranslation(['auth', 'terms']);
  const insets = useSafeAreaInsets();
  const [phone, setPhone] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeForm(recipientPhone: string): void {
    setPhone(recipientPhone);
    setIsCodeSent(true);
  }

  return (
    <View className="flex-1 bg-background" style={{paddingBottom: insets.bottom}}>
      <View
        className="flex-row items-center gap-4 rounded-b-sheet bg-primary px-5 pb-6"
        style={{paddingTop: insets.top + 28}}>
        <View aria-hidden className="rounded-chip border-2 border-white/40">
          <Image
            source={require('../../assets/logo.png')}
            style={LOGO_SIZE}
            className="rounded-chip"
          />
        </View>
        <View className="flex-1">
          <AppText role="heading" variant="total" tone="on-primary" maxFontSizeMultiplier={1.2}>
            {t('terms:appName')}
          </AppText>
          <AppText tone="on-primary" maxFontSizeMultiplier={1.2} className="-mt-1">
            {t('tagline')}
          </AppText>
        </View>
      </View>
      <OfflineBanner />
      <ScrollContent>
        <LanguageControl />
        {isCodeSent ? (
          <CodeForm phone={phone} onChangePhone={() => setIsCodeSent(false)} />
        ) : (
          <PhoneForm initialPhone={phone} onCodeSent={showCodeForm} />
        )}
        <LegalLinks />
      </ScrollContent>
    </View>
  );
}
