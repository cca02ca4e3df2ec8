import type {Language} from '@gallihaat/models/language';
import {SHARED_RESOURCES} from '@gallihaat/models/locales/index';
import {createInstance, type TFunction} from 'i18next';
import type {ErrorCode} from '../http/errorCodes';
import * as en from './en';
import * as hi from './hi';
import * as mr from './mr';

const ENGLISH_RESOURCES = {...SHARED_RESOURCES.en, ...en};
type Resources = typeof ENGLISH_RESOURCES;

const RESOURCES: Record<Language, Resources> = {
  en: ENGLISH_RESOURCES,
  hi: {...SHARED_RESOURCES.hi, ...hi},
  mr: {...SHARED_RESOURCES.mr, ...mr},
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: Resources;
  }
}

const i18n = createInstance();
// Each output format (HTML, CSV, JSON) escapes the translated text itself.
i18n.init({resources: RESOURCES, initAsync: false, interpolation: {escapeValue: false}});

export function getTranslator<Namespace extends keyof Resources>(
  language: Language,
  namespace: Namespace,
): TFunction<Namespace> {
  return i18n.getFixedT(language, namespace);
}

function collectErrorMessages(resources: Resources): Record<ErrorCode, string> {
  const namespaces = Object.values(resources);
  return Object.assign({}, ...namespaces.map(texts => ('errors' in texts ? texts.errors : {})));
}

const ERROR_MESSAGES = {
  en: collectErrorMessages(RESOURCES.en),
  hi: collectErrorMessages(RESOURCES.hi),
  mr: collectErrorMessages(RESOURCES.mr),
};

/** Each module's locale file has the messages of its error codes under `errors`. */
export function translateErrorCode(
  code: ErrorCode,
  language: Language,
  values: Record<string, string | number> = {},
): string {
  return i18n.services.interpolator.interpolate(
    ERROR_MESSAGES[language][code],
    values,
    language,
    {},
  );
}
