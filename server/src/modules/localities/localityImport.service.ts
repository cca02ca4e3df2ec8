import {sql} from 'kysely';
import type {Database} from '../../database/database';
import type {LocalizedNames} from '../../locales/localizedName';
import {isInhabitedPlace, readDumpRecords, type DumpRecord} from './geonamesDump';
import {
  deleteDuplicateLocalities,
  inferTranslations,
  saveLocalities,
  type LocalityDraft,
} from './localityRows';

const BATCH_SIZE = 5000;

function getDistrictKey(record: DumpRecord): string {
  return `${record.stateCode}.${record.districtCode}`;
}

function buildDraft(record: DumpRecord): LocalityDraft {
  return {...record, ...inferTranslations(record.name, record.aliases), id: record.geonameId};
}

/** A state has many villages of one name, and the district tells them apart. */
async function readDistricts(filePath: string): Promise<Map<string, LocalizedNames>> {
  const districts = new Map<string, LocalizedNames>();
  for await (const record of readDumpRecords(filePath)) {
    if (record.featureCode === 'ADM2') {
      districts.set(getDistrictKey(record), buildDraft(record));
    }
  }
  return districts;
}

async function* readDraftBatches(
  filePath: string,
  districts: Map<string, LocalizedNames>,
): AsyncGenerator<LocalityDraft[]> {
  let batch: LocalityDraft[] = [];
  for await (const record of readDumpRecords(filePath)) {
    if (isInhabitedPlace(record)) {
      batch.push({...buildDraft(record), city: districts.get(getDistrictKey(record))});
    }
    if (batch.length === BATCH_SIZE) {
      yield batch;
      batch = [];
    }
  }
  yield batch;
}

/** Loads the inhabited places of a GeoNames dump in one transaction, and returns their count. */
export async function importLocalities(database: Database, filePath: string): Promise<number> {
  const districts = await readDistricts(filePath);
  let placeCount = 0;
  await database.transaction().execute(async transaction => {
    for await (const batch of readDraftBatches(filePath, districts)) {
      await saveLocalities(transaction, batch, {isBundled: false});
      placeCount += batch.length;
    }
    if (placeCount === 0) {
      throw new Error('The file has no inhabited place with country code IN');
    }
    await deleteDuplicateLocalities(transaction);
  });
  // Search needs current statistics, and GIN indexes without pending entries.
  await sql`VACUUM ANALYZE localities`.execute(database);
  return placeCount;
}
