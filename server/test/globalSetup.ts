import {createTemporaryDatabase, dropDatabase} from '../../dev/databaseAdmin';
import {buildServer} from '../../dev/production/serverProcess';
import {runWithDatabase} from '../src/database/maintenanceConnection';
import {prepareDatabase} from '../src/prepareDatabase';

/** Prepares the template database that each test file clones, and compiles the server. */
export default async function setUpServerTests(project) {
  const templateUrl = await createTemporaryDatabase();
  await Promise.all([runWithDatabase(templateUrl, prepareDatabase), buildServer()]);
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
