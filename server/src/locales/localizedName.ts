import type {Language} from '@gallihaat/models/language';
import {sql, type RawBuilder} from 'kysely';
import type {Operand} from '../database/preparedQuery';

/** The name columns of products, items and order lines. Only default products are translated. */
export interface LocalizedNames {
  name: string;
  nameHi: string | null;
  nameMr: string | null;
}

export function getLocalizedName(names: LocalizedNames, language: Language): string {
  return {en: names.name, hi: names.nameHi, mr: names.nameMr}[language] ?? names.name;
}

/** The SQL form of `getLocalizedName`, for a query on one table that has the name columns. */
export function buildLocalizedName(language: Operand<Language>): RawBuilder<string> {
  return sql`coalesce(
    CASE ${language}::language WHEN 'hi' THEN name_hi WHEN 'mr' THEN name_mr END, name
  )`;
}
