import enTerms from './en/terms.json';
import enValidation from './en/validation.json';
import hiTerms from './hi/terms.json';
import hiValidation from './hi/validation.json';
import mrTerms from './mr/terms.json';
import mrValidation from './mr/validation.json';

/** The i18next namespaces that both the app and the server use. */
export const SHARED_RESOURCES = {
  en: {terms: enTerms, validation: enValidation},
  hi: {terms: hiTerms, validation: hiValidation},
  mr: {terms: mrTerms, validation: mrValidation},
};
