import type {Offer} from '@gallihaat/models/offer';
import type {Timestamp} from '@gallihaat/models/primitives';
import {sql} from 'kysely';
import type {Database} from '../../database/database';
import {prepareQuery, type Operands} from '../../database/preparedQuery';

const findValidOffers = prepareQuery(
  (database, {storeIds, timestamp}: Operands<{storeIds: string[]; timestamp: Timestamp}>) =>
    database
      .selectFrom('offers')
      .select(['id', 'storeId', 'kind', 'value', 'minOrderMinor', 'expiresAt'])
      .where('storeId', '=', sql<string>`ANY (${storeIds})`)
      .where('createdAt', '<=', timestamp)
      .where('expiresAt', '>', timestamp)
      .where(builder => builder('endedAt', 'is', null).or('endedAt', '>', timestamp))
      .orderBy('createdAt')
      .orderBy('id'),
);

/** The offers of `storeIds` that were valid at `timestamp`, oldest first. */
export async function listValidOffers(
  database: Database,
  storeIds: string[],
  timestamp: Timestamp,
): Promise<Offer[]> {
  const rows = storeIds.length > 0 ? await findValidOffers(database, {storeIds, timestamp}) : [];
  return rows.map(row => ({...row, active: true}));
}
