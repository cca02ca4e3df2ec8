import type {Group} from '@gallihaat/models/group';
import {INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH} from '@gallihaat/models/inviteCode';
import {randomInt} from 'node:crypto';
import type {Database} from '../../database/database';
import type {Settings} from '../../settings';

export function generateInviteCode(): string {
  return Array.from(
    {length: INVITE_CODE_LENGTH},
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
}

export function getInviteUrl(settings: Settings, inviteCode: string): string {
  return `${settings.PUBLIC_URL}/g/${inviteCode}`;
}

/** What the holder of an invite may see before joining. `inviteCode` is `inviteCodeSchema` output. */
export function findGroupByInviteCode(
  database: Database,
  inviteCode: string,
): Promise<Pick<Group, 'id' | 'name' | 'description' | 'memberCount'> | undefined> {
  return database
    .selectFrom('groups')
    .select(['id', 'name', 'description', 'memberCount'])
    .where('inviteCode', '=', inviteCode)
    .executeTakeFirst();
}
