import type {Database} from '../../database/database';

export async function loadDefaultProducts(_database: Database): Promise<void> {}
