import {latitudeSchema, longitudeSchema} from '@gallihaat/models/geo';
import {buildQueryNumberSchema} from '@gallihaat/models/primitives';
import {buildTextSchema} from '@gallihaat/models/text';
import {createReadStream} from 'node:fs';
import {z} from 'zod';

const COLUMN_COUNT = 19;

// GeoNames limits its longest column to 10,000 characters.
const MAX_LINE_LENGTH = 20_000;

// Alternate names include airport codes, machine romanizations in lower case, and phrases of other
// languages. None of those is capitalized like a name.
const SEARCHABLE_NAME = /^([A-Z][a-z]+([ -][A-Z][a-z]+)*|[\p{Script=Devanagari} ]+)$/u;

const dumpRecordSchema = z.object({
  geonameId: buildQueryNumberSchema(z.int32().positive()),
  name: buildTextSchema(1, 200),
  aliases: z
    .string()
    .transform(names => names.split(',').filter(name => SEARCHABLE_NAME.test(name))),
  lat: buildQueryNumberSchema(latitudeSchema),
  lng: buildQueryNumberSchema(longitudeSchema),
  featureCode: z.string().toUpperCase(),
  countryCode: z.string().toUpperCase(),
  // A spreadsheet drops the leading zero.
  stateCode: z.string().transform(code => code.padStart(2, '0')),
  districtCode: z.string(),
  population: buildQueryNumberSchema(z.int32()),
});
export type DumpRecord = z.infer<typeof dumpRecordSchema>;

/** True for the PPL feature codes, except those of abandoned, destroyed and historical places. */
export function isInhabitedPlace(record: DumpRecord): boolean {
  return /^PPL(?!.*[QWH]$)/.test(record.featureCode);
}

function parseDumpLine(line: string, lineNumber: number): DumpRecord {
  const columns = line.split('\t').map(column => column.trim());
  if (columns.length !== COLUMN_COUNT) {
    throw new Error(
      `Line ${lineNumber} has ${columns.length} tab-separated columns, expected ${COLUMN_COUNT}. ` +
        'Pass the complete, unedited IN.txt extracted from IN.zip.',
    );
  }
  const result = dumpRecordSchema.safeParse({
    geonameId: columns[0],
    name: columns[2] || columns[1],
    aliases: columns[3],
    lat: columns[4],
    lng: columns[5],
    featureCode: columns[7],
    countryCode: columns[8],
    stateCode: columns[10],
    districtCode: columns[11],
    population: columns[14] || 0,
  });
  if (!result.success) {
    const fieldNames = result.error.issues.map(issue => issue.path.join('.'));
    throw new Error(`Line ${lineNumber} has an invalid ${fieldNames.join(', ')}`);
  }
  return result.data;
}

/** node:readline would buffer the whole of a file that has no line breaks. */
async function* readLines(filePath: string): AsyncGenerator<string> {
  let partialLine = '';
  for await (const chunk of createReadStream(filePath, 'utf8')) {
    const lines = `${partialLine}${chunk}`.split('\n');
    partialLine = lines.pop() ?? '';
    yield* lines;
    if (partialLine.length > MAX_LINE_LENGTH) {
      throw new Error(
        `A line exceeds ${MAX_LINE_LENGTH} characters, so the file is not a GeoNames dump`,
      );
    }
  }
  yield partialLine;
}

/** Streams the Indian records of a GeoNames dump. Throws at a malformed line. */
export async function* readDumpRecords(filePath: string): AsyncGenerator<DumpRecord> {
  let lineNumber = 0;
  for await (const line of readLines(filePath)) {
    lineNumber += 1;
    const record = line.trim() === '' ? undefined : parseDumpLine(line, lineNumber);
    if (record?.countryCode === 'IN') {
      yield record;
    }
  }
}
