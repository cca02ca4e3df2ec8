import type {Language} from '@gallihaat/models/language';

/** The name columns of products, items and order lines. Only default products are translated. */
export interface LocalizedNames {
  name: string;
  nameHi: string | null;
  nameMr: string | null;
}

export function getLocalizedName(names: LocalizedNames, language: Language): string {
  return {en: names.name, hi: names.nameHi, mr: names.nameMr}[language] ?? names.name;
}
