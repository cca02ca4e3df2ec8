import type {Database} from '../database/database';
import {runWithDatabase} from '../database/maintenanceConnection';
import {readDatabaseUrl} from '../settings';

interface CommandInput {
  database: Database;
  databaseUrl: string;
  commandArguments: string[];
}

/** Runs an operator's command against DATABASE_URL. A failure prints its message and exits with 1. */
export async function runCommand(command: (input: CommandInput) => Promise<void>): Promise<void> {
  try {
    const databaseUrl = readDatabaseUrl(process.env);
    await runWithDatabase(databaseUrl, database =>
      command({database, databaseUrl, commandArguments: process.argv.slice(2)}),
    );
  } catch (error) {
    console.error((error as Error).message || error);
    process.exitCode = 1;
  }
}
