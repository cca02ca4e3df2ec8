import type {Database} from '../../database/database';

export async function loadBundledLocalities(_database: Database): Promise<void> {}
