import 'intl-pluralrules';
import type {Language} from '@gallihaat/models/language';
import {SHARED_RESOURCES} from '@gallihaat/models/locales/index';
import {createInstance, type i18n} from 'i18next';
import * as en from './en';
import * as hi from './hi';
import * as mr from './mr';

const ENGLISH_RESOURCES = {...SHARED_RESOURCES.en, ...en};

const RESOURCES: Record<Language, typeof ENGLISH_RESOURCES> = {
  en: ENGLISH_RESOURCES,
  hi: {...SHARED_RESOURCES.hi, ...hi},
  mr: {...SHARED_RESOURCES.mr, ...mr},
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ENGLISH_RESOURCES;
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: RESOURCES,
    defaultNS: 'common',
    initAsync: false,
    // Text components never interpret markup.
    interpolation: {escapeValue: false},
  });
  return instance;
}
