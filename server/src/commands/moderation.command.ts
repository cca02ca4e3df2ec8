import {createDatabase} from '../database/database';
import {systemClock} from '../gateways/clock';
import type {OperatorContext} from '../modules/moderation/operatorActions.service';
import {MODERATION_USAGE, runModerationSubcommand} from '../modules/moderation/subcommands';
import {disconnectUserRemotely} from '../realtime/remoteDisconnect';

async function runModerationCommand(): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    throw new Error(MODERATION_USAGE);
  }
  const context: OperatorContext = {
    database: createDatabase(databaseUrl, 1),
    clock: systemClock,
    disconnectUser: userId => disconnectUserRemotely(databaseUrl, userId),
  };
  try {
    console.log(await runModerationSubcommand(context, process.argv.slice(2)));
  } finally {
    await context.database.destroy();
  }
}

runModerationCommand().catch((error: Error) => {
  console.error(error.message || error);
  process.exitCode = 1;
});
