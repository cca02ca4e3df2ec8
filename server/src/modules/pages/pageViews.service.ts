import type {Language} from '@gallihaat/models/language';
import type {ServiceContext} from '../../context';
import {ApiError} from '../../http/apiError';
import {getTranslator} from '../../locales/translator';
import {findGroupByInviteCode} from '../groups/invites.service';
import type {PageView} from './pageRenderer';

export const LEGAL_PAGES = [
  {path: '/privacy', textKey: 'privacy'},
  {path: '/terms', textKey: 'termsOfUse'},
  {path: '/account-deletion', textKey: 'accountDeletion'},
] as const;

export function buildLegalView(
  language: Language,
  {path, textKey}: (typeof LEGAL_PAGES)[number],
): PageView {
  const t = getTranslator(language, 'pages');
  return {
    templateName: 'legal',
    title: t(`${textKey}.title`),
    description: t(`${textKey}.summary`),
    path,
    isIndexable: true,
    content: {sections: Object.values(t(`${textKey}.sections`, {returnObjects: true}))},
  };
}

export async function buildInviteView(
  {database}: ServiceContext,
  language: Language,
  inviteCode: string | null,
): Promise<PageView> {
  const group = inviteCode && (await findGroupByInviteCode(database, inviteCode));
  if (!group) {
    throw new ApiError('NOT_FOUND', 'No group has this inviteCode');
  }
  const t = getTranslator(language, 'pages');
  return {
    templateName: 'invite',
    title: group.name,
    description: t('invite.summary'),
    path: `/g/${inviteCode}`,
    appUrl: `gallihaat://g/${inviteCode}`,
    isIndexable: false,
    content: {inviteCode, groupDescription: group.description, memberCount: group.memberCount},
  };
}

/** The not-found page, or the page of another failure when `failureMessage` is given. */
export function buildErrorView(language: Language, failureMessage?: string): PageView {
  const t = getTranslator(language, 'pages');
  return {
    templateName: 'error',
    title: failureMessage ? t('failureTitle') : t('notFound.title'),
    description: failureMessage ?? t('notFound.message'),
    isIndexable: false,
  };
}
