import {createTemporaryDatabase, dropDatabase} from '../../dev/databaseAdmin';
import {createDatabase} from '../src/database/database';
import {prepareDatabase} from '../src/prepareDatabase';

/** Prepares the template database that each test file clones. */
export default async function createTemplateDatabase(project) {
  const templateUrl = await createTemporaryDatabase();
  const database = createDatabase(templateUrl, 1);
  await prepareDatabase(database).finally(() => database.destroy());
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
