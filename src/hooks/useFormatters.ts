import {createFormatters, type Formatters} from '@gallihaat/models/formatters';
import type {Language} from '@gallihaat/models/language';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

export function useFormatters(): Formatters {
  const {t, i18n} = useTranslation('terms');
  return useMemo(() => createFormatters(t, i18n.language as Language), [t, i18n.language]);
}
