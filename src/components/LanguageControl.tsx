import {LANGUAGE_NAMES, LANGUAGES, type Language} from '@gallihaat/models/language';
import {useTranslation} from 'react-i18next';
import {preferencesChanged} from '../features/preferencesSlice';
import {useAppDispatch, useAppSelector} from '../hooks/reduxHooks';
import {api} from '../services/api';
import {SegmentedControl} from './SegmentedControl';

const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]}));

export function LanguageControl(): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const currentLanguage = useAppSelector(state => state.preferences.language);

  function changeLanguage(language: Language): void {
    dispatch(preferencesChanged({language}));
    // These responses carry product names in the language of the request.
    dispatch(
      api.util.invalidateTags([
        'CustomPrice',
        'Dashboard',
        'Item',
        'Message',
        'Order',
        'Quote',
        'Thread',
      ]),
    );
  }

  return (
    <SegmentedControl
      label={t('language')}
      options={LANGUAGE_OPTIONS}
      value={currentLanguage}
      onChange={changeLanguage}
    />
  );
}
