import type {Offer} from '@gallihaat/models/offer';
import type {Timestamp} from '@gallihaat/models/primitives';
import type {Database} from '../../database/database';

/** The offers of `storeIds` that were valid at `timestamp`, oldest first. */
export async function listValidOffers(
  database: Database,
  storeIds: string[],
  timestamp: Timestamp,
): Promise<Offer[]> {
  const rows = await database
    .selectFrom('offers')
    .select(['id', 'storeId', 'kind', 'value', 'minOrderMinor', 'expiresAt'])
    .where(builder => builder('storeId', '=', builder.fn.any(builder.val(storeIds))))
    .where('createdAt', '<=', timestamp)
    .where('expiresAt', '>', timestamp)
    .where(builder => builder('endedAt', 'is', null).or('endedAt', '>', timestamp))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return rows.map(row => ({...row, active: true}));
}
