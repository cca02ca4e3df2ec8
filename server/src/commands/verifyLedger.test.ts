import {execFile} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {describe, expect, test} from 'vitest';
import {createTestLedger} from '../../test/ledgerFixtures';
import {setUpTestServer, TEST_START_TIME} from '../../test/testServer';
import {findLedgerMismatches} from '../modules/ledger/verification.service';

const COMMAND_PATH = fileURLToPath(new URL('verifyLedger.command.ts', import.meta.url));

function runCommand(server) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', COMMAND_PATH], {
    env: {...process.env, DATABASE_URL: server.context.settings.DATABASE_URL},
  });
}

describe('with consistent ledgers', () => {
  const server = setUpTestServer();

  test('the command succeeds', async () => {
    const {ledger} = await createTestLedger(server);
    await ledger.addEntry('credit', 30_000);
    await ledger.addEntry('payment', 20_000);

    expect((await runCommand(server)).stdout).toBe('Every balance matches its entries\n');
  });
});

describe('with a corrupted ledger', () => {
  const server = setUpTestServer();

  function updateCustomer(customerId, columns) {
    return server.database
      .updateTable('customers')
      .set(columns)
      .where('id', '=', customerId)
      .execute();
  }

  test('the command exits with 1 and names the customer whose balance is wrong', async () => {
    const {ledger} = await createTestLedger(server);
    await ledger.addEntry('credit', 30_000);
    await updateCustomer(ledger.customerId, {balanceMinor: 29_999});

    await expect(runCommand(server)).rejects.toMatchObject({
      code: 1,
      stdout: expect.stringContaining(ledger.customerId),
    });
  });

  test('a wrong running balance is found although the total is right', async () => {
    const {customerId} = (await createTestLedger(server)).ledger;
    await server.database
      .insertInto('ledgerEntries')
      .values({
        customerId,
        sequenceNumber: 1,
        type: 'credit',
        direction: 'increase',
        amountMinor: 100,
        runningBalanceMinor: 99,
        createdAt: TEST_START_TIME,
      })
      .execute();
    await updateCustomer(customerId, {balanceMinor: 100, entryCount: 1});

    expect(await findLedgerMismatches(server.database)).toContainEqual(
      expect.objectContaining({customerId, invalidEntryCount: 1}),
    );
  });
});
