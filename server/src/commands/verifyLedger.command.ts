import {findLedgerMismatches} from '../modules/ledger/verification.service';
import {runCommand} from './runCommand';

await runCommand(async ({database}) => {
  const mismatches = await findLedgerMismatches(database);
  for (const mismatch of mismatches) {
    console.log(JSON.stringify(mismatch));
  }
  if (mismatches.length > 0) {
    throw new Error(`Ledgers that differ from their entries: ${mismatches.length}`);
  }
  console.log('Every balance matches its entries');
});
