import {REPORT_TARGET_TYPES, reportTargetSchema} from '@gallihaat/models/moderation';
import {phoneSchema} from '@gallihaat/models/phone';
import {idSchema} from '@gallihaat/models/primitives';
import {z} from 'zod';
import type {Database} from '../../database/database';
import {
  dismissReport,
  removeContent,
  restoreUser,
  suspendUser,
  type OperatorContext,
} from './operatorActions.service';
import {listOpenReports} from './reports.service';
import {formatReportList} from './reportText';

const DEFAULT_REPORT_COUNT = 50;

const MODERATION_USAGE = `Usage: DATABASE_URL=postgres://... npm run moderation -- SUBCOMMAND

  list [COUNT]       Print the oldest open reports (default ${DEFAULT_REPORT_COUNT})
  dismiss REPORT_ID  Resolve a report and keep its content
  remove TYPE ID     Delete content permanently; TYPE is ${REPORT_TARGET_TYPES.join(', ')}
  suspend USER       Sign a user out, refuse sign-in and hide their store; USER is an id or a phone
  restore USER       End a suspension`;

const reportCountSchema = z.coerce.number().int().positive().optional();

function parseOperands<Output>(schema: z.ZodType<Output>, operands: string[]): Output {
  const result = schema.safeParse(operands);
  if (!result.success) {
    throw new Error(`Invalid operands ${JSON.stringify(operands)}\n\n${MODERATION_USAGE}`);
  }
  return result.data;
}

async function resolveUserOperand(database: Database, operands: string[]): Promise<string> {
  const [idOrPhone] = parseOperands(z.tuple([idSchema.or(phoneSchema)]), operands);
  const column = idOrPhone.startsWith('+') ? 'phone' : 'id';
  const user = await database
    .selectFrom('users')
    .select('id')
    .where(column, '=', idOrPhone)
    .executeTakeFirstOrThrow(() => new Error(`No user has ${column} ${idOrPhone}`));
  return user.id;
}

/** Runs one subcommand of `npm run moderation` and returns its output. */
export async function runModerationSubcommand(
  context: OperatorContext,
  [subcommand, ...operands]: string[],
): Promise<string> {
  const {database} = context;
  switch (subcommand) {
    case 'list': {
      const [count = DEFAULT_REPORT_COUNT] = parseOperands(z.tuple([reportCountSchema]), operands);
      return formatReportList(await listOpenReports(database, count));
    }
    case 'dismiss': {
      const [reportId] = parseOperands(z.tuple([idSchema]), operands);
      await dismissReport(context, reportId);
      return `Dismissed report ${reportId}`;
    }
    case 'remove': {
      const operandSchema = z.tuple([reportTargetSchema.shape.targetType, idSchema]);
      const [targetType, targetId] = parseOperands(operandSchema, operands);
      await removeContent(context, {targetType, targetId});
      return `Removed ${targetType} ${targetId}`;
    }
    case 'suspend': {
      const userId = await resolveUserOperand(database, operands);
      await suspendUser(context, userId);
      return `Suspended user ${userId}`;
    }
    case 'restore': {
      const userId = await resolveUserOperand(database, operands);
      await restoreUser(context, userId);
      return `Restored user ${userId}`;
    }
    default:
      throw new Error(MODERATION_USAGE);
  }
}
