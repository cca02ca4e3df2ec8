import {readFile} from 'node:fs/promises';
import Papa from 'papaparse';
import {z} from 'zod';
import type {LocalizedNames} from '../locales/localizedName';
import {DATA_DIRECTORY} from '../paths';

const nameSchema = z.string().trim().normalize('NFC').min(1);

/** The name columns that the bundled CSV files share. */
export const namedRowSchema = z.object({
  name: nameSchema,
  nameHi: nameSchema,
  nameMr: nameSchema,
  aliases: z.string().transform(text => text.split('|').filter(alias => alias !== '')),
});

export function listNamesAndAliases(names: LocalizedNames & {aliases?: string[]}): string[] {
  return [names.name, names.nameHi, names.nameMr, ...(names.aliases ?? [])].filter(
    name => name !== null,
  );
}

export function readDataFile(fileName: string): Promise<string> {
  return readFile(new URL(fileName, DATA_DIRECTORY), 'utf8');
}

export function parseCsvRows<CsvRow>(content: string, rowSchema: z.ZodType<CsvRow>): CsvRow[] {
  const {data, errors} = Papa.parse(content, {header: true, delimiter: ',', skipEmptyLines: true});
  if (errors[0]) {
    throw new Error(`CSV row at index ${errors[0].row} is malformed: ${errors[0].message}`);
  }
  return z.array(rowSchema).parse(data);
}
