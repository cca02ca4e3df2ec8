import {createDatabase} from '../database/database';
import {findLedgerMismatches} from '../modules/ledger/verification.service';

const USAGE = 'Usage: DATABASE_URL=postgres://... npm run ledger:verify';

async function verifyLedger(): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    throw new Error(USAGE);
  }
  const database = createDatabase(databaseUrl, 1);
  const mismatches = await findLedgerMismatches(database).finally(() => database.destroy());

  for (const mismatch of mismatches) {
    console.log(JSON.stringify(mismatch));
  }
  if (mismatches.length > 0) {
    throw new Error(`Ledgers that differ from their entries: ${mismatches.length}`);
  }
  console.log('Every balance matches its entries');
}

verifyLedger().catch((error: Error) => {
  console.error(error.message || error);
  process.exitCode = 1;
});
