import {systemClock} from '../gateways/clock';
import type {OperatorContext} from '../modules/moderation/operatorActions.service';
import {runModerationSubcommand} from '../modules/moderation/subcommands';
import {disconnectUserRemotely} from '../realtime/remoteDisconnect';
import {runCommand} from './runCommand';

await runCommand(async ({database, databaseUrl, commandArguments}) => {
  const context: OperatorContext = {
    database,
    clock: systemClock,
    disconnectUser: userId => disconnectUserRemotely(databaseUrl, userId),
  };
  console.log(await runModerationSubcommand(context, commandArguments));
});
