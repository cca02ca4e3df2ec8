import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {createTestLedger, insertCredits} from '../../../test/ledgerFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {splitScriptRuns} from './pdfText';
import {getStatement} from './statement.service';
import {renderStatementPdf} from './statementPdf';

const server = setUpTestServer();

const MARCH = {startDate: '2027-03-01', endDate: '2027-03-31'};

describe('the figures', () => {
  /** One entry on each side of both boundaries of 11 March in Asia/Kolkata. */
  async function readStatement(query) {
    const {store, ledger} = await createTestLedger(server);
    for (const [time, type, amountMinor] of [
      ['2027-03-10T18:29:59.999Z', 'credit', 10_000],
      ['2027-03-10T18:30:00.000Z', 'credit', 5000],
      ['2027-03-11T18:29:59.999Z', 'payment', 2000],
      ['2027-03-11T18:30:00.000Z', 'credit', 700],
    ]) {
      server.clock.freezeAt(time);
      await ledger.addEntry(type, amountMinor, {note: 'Private'});
    }
    return getStatement(server.context, store, ledger.customerId, query);
  }

  test('cover whole days in Asia/Kolkata', async () => {
    expect(await readStatement({startDate: '2027-03-11', endDate: '2027-03-11'})).toMatchObject({
      openingBalanceMinor: 10_000,
      increaseMinor: 5000,
      decreaseMinor: 2000,
      closingBalanceMinor: 13_000,
    });
  });

  test('carry the balance through a period without entries', async () => {
    expect(await readStatement({startDate: '2027-04-01', endDate: '2027-04-30'})).toMatchObject({
      openingBalanceMinor: 13_700,
      closingBalanceMinor: 13_700,
      entries: [],
    });
  });

  test.each([
    [false, ''],
    [true, 'Private'],
  ])('with includeNotes %s have the note "%s"', async (includeNotes, expectedNote) => {
    const {entries} = await readStatement({...MARCH, includeNotes});

    expect(entries[0].note).toBe(expectedNote);
  });
});

describe('the PDF', () => {
  test('embeds the Devanagari font', async () => {
    const {seller, ledger} = await createTestLedger(server);

    const response = await seller.withLanguage('mr').get(`${ledger.url}/statement`, MARCH);

    expect(response.headers['content-type']).toBe('application/pdf');
    expect(response.body).toMatch(/^%PDF-.*\+Mukta-Regular/s);
  });

  test('continues on further pages', async () => {
    const {seller, ledger} = await createTestLedger(server);
    await insertCredits(server, ledger.customerId, 60);

    const response = await seller.get(`${ledger.url}/statement`, MARCH);

    expect(response.body.match(/\/Type \/Page\n/g)).toHaveLength(3);
  });

  test('names the limit when the period has too many entries', async () => {
    const {seller, ledger} = await createTestLedger(server);
    await insertCredits(server, ledger.customerId, 2001);

    const response = await seller.get(`${ledger.url}/statement`, MARCH);

    expect(response.body.message).toContain('2,000 entries');
  });

  test('refuses a start date after the end date', async () => {
    const {seller, ledger} = await createTestLedger(server);

    const response = await seller.get(`${ledger.url}/statement`, {
      ...MARCH,
      startDate: '2027-04-01',
    });

    expect(response.body.message).toBe('The start date must not be after the end date.');
  });

  test('renders any sequence of Devanagari, Latin and joiner characters', async () => {
    const {store, ledger} = await createTestLedger(server);
    await ledger.addEntry('credit', 100);
    const statement = await getStatement(server.context, store, ledger.customerId, MARCH);
    const character = fc.oneof(
      fc.integer({min: 0x900, max: 0x97f}).map(codePoint => String.fromCodePoint(codePoint)),
      fc.constantFrom('र', '्', 'ि', 'a', ' ', '\u200C', '\u200D', '\n', '🙏', 'த'),
    );
    const notes = fc.sample(fc.string({unit: character, maxLength: 200, size: 'medium'}), {
      seed: 4,
      numRuns: 100,
    });
    const entries = notes.map(note => ({...statement.entries[0], note}));

    const content = await renderStatementPdf({...statement, entries}, 'mr');

    expect(content.toString('latin1')).toMatch(/%%EOF\n$/);
  });
});

test.each([
  ['2kgमिरची', ['2kg', 'मिरची']],
  ['Priya(प्रिया)', ['Priya(', 'प्रिया)']],
  ['श्री गणेश & Sons', ['श्री गणेश & Sons']],
  ['रमेश 🙏🏽\nकाका', ['रमेश काका']],
])('splitScriptRuns splits %j into %j', (text, expectedRuns) => {
  expect(splitScriptRuns(text)).toEqual(expectedRuns);
});
