import {ACCESS_TOKEN_LIFETIME_SECONDS} from '@gallihaat/models/auth';
import {createSigner, createVerifier} from 'fast-jwt';
import type {Clock} from '../../gateways/clock';
import {ApiError} from '../../http/apiError';

export interface SessionIdentity {
  userId: string;
  sessionId: string;
}

export interface AccessTokenCodec {
  signToken(identity: SessionIdentity): string;
  /** Throws UNAUTHENTICATED when `accessToken` is malformed, forged or expired. */
  verifyToken(accessToken: string): SessionIdentity;
}

interface Claims {
  sub: string;
  sid: string;
  exp: number;
}

export function createAccessTokenCodec(secret: string, clock: Clock): AccessTokenCodec {
  const signClaims = createSigner({key: secret, algorithm: 'HS256', noTimestamp: true});
  // fast-jwt reads the system time, so expiry is checked below against `clock`.
  const verifySignature = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    ignoreExpiration: true,
  });
  const getUnixSeconds = (): number => Math.floor(Date.parse(clock.getTimestamp()) / 1000);

  function readClaims(accessToken: string): Claims {
    try {
      return verifySignature(accessToken);
    } catch {
      throw new ApiError('UNAUTHENTICATED', 'accessToken is malformed or has an invalid signature');
    }
  }

  return {
    signToken: ({userId, sessionId}) =>
      signClaims({
        sub: userId,
        sid: sessionId,
        exp: getUnixSeconds() + ACCESS_TOKEN_LIFETIME_SECONDS,
      }),
    verifyToken: accessToken => {
      const {sub, sid, exp} = readClaims(accessToken);
      if (exp <= getUnixSeconds()) {
        throw new ApiError('UNAUTHENTICATED', `accessToken expired at Unix time ${exp}`);
      }
      return {userId: sub, sessionId: sid};
    },
  };
}
