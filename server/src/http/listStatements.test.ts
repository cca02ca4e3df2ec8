import pg from 'pg';
import {beforeAll, beforeEach, expect, test, vi} from 'vitest';
import {buildNeighbourhoodSql} from '../../../bench/datasets/neighbourhood';
import {CENTRE, USUAL_SIZE} from '../../../bench/datasets/sizes';
import {LIST_CASES} from '../../../bench/routes/listCases';
import {callRoute, createScenario, getRouteName} from '../../../bench/routes/scenario';
import {loadDataset} from '../../../bench/support/benchmarkDatabase';
import {setUpTestServer} from '../../test/testServer';

// A nearby search issues one statement per ring of distance, and this fits in the first ring.
const EXTENT_KM = 0.1;
const DATASET_SIZE = {...USUAL_SIZE, customerCount: 30};

const server = setUpTestServer();
let scenario;

beforeAll(async () => {
  const databaseUrl = server.context.settings.DATABASE_URL;
  await loadDataset(databaseUrl, buildNeighbourhoodSql(DATASET_SIZE, EXTENT_KM));
  scenario = await createScenario({url: server.url, databaseUrl}, DATASET_SIZE);
});

// The dataset and its access tokens use the system time.
beforeEach(() => server.clock.reset());

async function readPage(caseName, input, limit) {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query').mockClear();
  const query = {...input.query, ...CENTRE, limit};
  const page = await callRoute(scenario, caseName, {...input, query});
  // The socket adapter's heartbeat passes its statement as a string.
  const statements = querySpy.mock.calls.filter(([config]) => config.text);
  return {rowCount: page.items.length, statementCount: statements.length};
}

test.each(Object.keys(LIST_CASES))('%s: 20 rows take as many statements as 2', async caseName => {
  const input = LIST_CASES[caseName](scenario);

  const smallPage = await readPage(caseName, input, 2);
  const largePage = await readPage(caseName, input, 20);

  expect(smallPage.statementCount).toBeGreaterThan(1);
  expect(largePage).toEqual({rowCount: 20, statementCount: smallPage.statementCount});
});

test('every paged route has a list case', () => {
  const pagedRoutes = Object.entries(server.app.swagger().paths)
    .filter(([, operations]) => operations.get?.parameters?.some(({name}) => name === 'limit'))
    .map(([path]) => `GET ${path.replace(/\{(\w+)\}/g, ':$1')}`);

  expect(new Set(Object.keys(LIST_CASES).map(getRouteName))).toEqual(new Set(pagedRoutes));
});
