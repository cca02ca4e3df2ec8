import {ApiError} from '../../http/apiError';
import type {Settings} from '../../settings';

const APPLICATION_ID = 'com.gallihaat';

/** Lets Android open this host's links in the app. */
export function buildAssetLinks({ANDROID_CERT_FINGERPRINTS}: Settings): object {
  if (!ANDROID_CERT_FINGERPRINTS) {
    throw new ApiError('NOT_FOUND', 'ANDROID_CERT_FINGERPRINTS is not set');
  }
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APPLICATION_ID,
        sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
      },
    },
  ];
}

/** Lets iOS open this host's store and invite links in the app. */
export function buildAppleAssociation({APPLE_TEAM_ID}: Settings): object {
  if (!APPLE_TEAM_ID) {
    throw new ApiError('NOT_FOUND', 'APPLE_TEAM_ID is not set');
  }
  const appIDs = [`${APPLE_TEAM_ID}.${APPLICATION_ID}`];
  return {applinks: {details: [{appIDs, components: [{'/': '/s/*'}, {'/': '/g/*'}]}]}};
}
