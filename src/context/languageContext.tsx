import {useMemo, type PropsWithChildren} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useAppSelector} from '../hooks/reduxHooks';
import {createI18n} from '../locales/i18n';

export function LanguageProvider({children}: PropsWithChildren): React.JSX.Element {
  const language = useAppSelector(state => state.preferences.language);
  const i18n = useMemo(() => createI18n(language), [language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
