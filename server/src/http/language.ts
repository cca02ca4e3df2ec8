import {LANGUAGES, type Language} from '@gallihaat/models/language';
import Negotiator from 'negotiator';

/** The supported language that an `Accept-Language` header prefers, or English. */
export function negotiateLanguage(acceptLanguage: string | undefined): Language {
  const negotiator = new Negotiator({headers: {'accept-language': acceptLanguage}});
  return (negotiator.language([...LANGUAGES]) as Language | undefined) ?? 'en';
}
