import type {SessionTokens} from '@gallihaat/models/auth';

function serializeSlice(state: object): string {
  const fields = Object.entries({...state, _persist: {version: 1, rehydrated: true}});
  return JSON.stringify(
    Object.fromEntries(fields.map(([key, value]) => [key, JSON.stringify(value)])),
  );
}

/** The storage of a phone on which `user` has signed in. */
export function buildDeviceStorage(
  user: {id: string; tokens: SessionTokens} | undefined,
  preferences: object,
): Record<string, string> {
  return {
    'app:persist:preferences': serializeSlice(preferences),
    ...(user && {
      'app:persist:session': serializeSlice({userId: user.id}),
      'secure:sessionTokens': JSON.stringify(user.tokens),
    }),
  };
}
