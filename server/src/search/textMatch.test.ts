import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {setUpTestServer} from '../../test/testServer';
import {buildSearchTerms} from './searchKey';
import {buildTextFilter, buildTextRank} from './textMatch';

const server = setUpTestServer();

async function searchNames(names, query) {
  const searchTerms = names.map(name => buildSearchTerms([name]));
  const {rows} = await sql`
    SELECT name FROM unnest(${names}::text[], ${searchTerms}::text[]) AS names (name, terms)
    WHERE ${buildTextFilter('terms', query)}
    ORDER BY ${buildTextRank('terms', query)}
  `.execute(server.database);
  return rows.map(row => row.name);
}

test.each(['tur dal', 'Toor Dal', 'तूर डाळ', 'dal toor'])(
  '"%s" finds toor dal and not masoor dal',
  async query => {
    expect(await searchNames(['Masoor dal', 'Toor dal'], query)).toEqual(['Toor dal']);
  },
);

test('a query word must start a word', async () => {
  expect(await searchNames(['Rice', 'Ice cream'], 'ice')).toEqual(['Ice cream']);
});

test.each([
  'Toor dal',
  'Cheese',
  'Phenyl',
  'Aamras',
  'Chicken',
  'Kachcha aam',
  'Xerox',
  'Shirt XXL',
  'आंबा',
  'कोथरूड',
  'Oil 1.5 l',
  'அரிசி',
])('"%s" is found after each keystroke', async name => {
  for (let length = 1; length <= name.length; length += 1) {
    const query = name.slice(0, length);
    expect(await searchNames([name], query), query).toEqual([name]);
  }
});

test.each([
  ['Deshmukh', 'देशमुख'],
  ['देशमुख', 'Deshmukh'],
  ['safarchand', 'सफरचंद'],
  ['Rajendra', 'राजेंद्र'],
])('"%s" finds "%s" in the other script', async (query, name) => {
  expect(await searchNames([name], query)).toEqual([name]);
});

test('an exact name ranks before whole words, a name prefix and a word prefix', async () => {
  const names = ['Wheat dalia', 'Dalchini', 'Toor dal', 'Dal'];

  expect(await searchNames(names, 'dal')).toEqual(['Dal', 'Toor dal', 'Dalchini', 'Wheat dalia']);
});

test.each(['%', '_', '\\', '|'])('the query "%s" is not a wildcard', async query => {
  expect(await searchNames(['कोथरूड'], query)).toEqual([]);
});

test('a blank query matches every row', async () => {
  expect(await searchNames(['Rice', 'Salt'], '')).toHaveLength(2);
});
