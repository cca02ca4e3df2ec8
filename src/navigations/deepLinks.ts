import {parseInviteCode} from '@gallihaat/models/inviteCode';
import {idSchema} from '@gallihaat/models/primitives';

export type DeepLinkRoute =
  | {name: 'Storefront'; params: {storeId: string}}
  | {name: 'JoinGroup'; params: {inviteCode: string}};

// The system decides which hosts reach the app, and the app never contacts the host of a link.
const LINK_PATTERN = /^(?:gallihaat:\/\/|https?:\/\/[^/]+\/)([sg])\/([\w-]+)\/?(?:[?#]|$)/;

/** Returns null unless `url` is a complete store or invite link. */
export function parseDeepLink(url: string): DeepLinkRoute | null {
  const [, pathPrefix, identifier = ''] = LINK_PATTERN.exec(url.toLowerCase()) ?? [];
  if (pathPrefix === 's' && idSchema.safeParse(identifier).success) {
    return {name: 'Storefront', params: {storeId: identifier}};
  }
  const inviteCode = pathPrefix === 'g' && parseInviteCode(identifier);
  return inviteCode ? {name: 'JoinGroup', params: {inviteCode}} : null;
}
