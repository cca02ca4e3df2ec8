import type {SessionTokens} from '@gallihaat/models/auth';
import type {SecureStorage} from '../platform/platformServices';
import {createSerialQueue} from '../utils/serialQueue';

const TOKENS_KEY = 'sessionTokens';
const UNREVOKED_TOKEN_KEY = 'unrevokedRefreshToken';

/** Keeps the session's tokens in the keychain, and in memory after the first read. */
export class TokenStorage {
  private tokens: Promise<SessionTokens | null> | undefined;
  // A slow save must not finish after the removal that followed it.
  private readonly enqueueWrite = createSerialQueue();

  constructor(private readonly secureStorage: SecureStorage) {}

  readTokens(): Promise<SessionTokens | null> {
    this.tokens ??= this.secureStorage.getItem(TOKENS_KEY).then(
      json => JSON.parse(json ?? 'null'),
      error => {
        // The keychain can be unreadable while the device is locked, so the next call tries again.
        this.tokens = undefined;
        throw error;
      },
    );
    return this.tokens;
  }

  saveTokens(tokens: SessionTokens): Promise<void> {
    this.tokens = Promise.resolve(tokens);
    return this.enqueueWrite(() => this.secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)));
  }

  /** Removes the tokens, keeping the refresh token aside until the server has revoked it. */
  removeTokens(): Promise<void> {
    const previousTokens = this.readTokens();
    this.tokens = Promise.resolve(null);
    return this.enqueueWrite(async () => {
      try {
        const refreshToken = (await previousTokens)?.refreshToken;
        if (refreshToken) {
          await this.secureStorage.setItem(UNREVOKED_TOKEN_KEY, refreshToken);
        }
      } finally {
        await this.secureStorage.removeItem(TOKENS_KEY);
      }
    });
  }

  readUnrevokedToken(): Promise<string | null> {
    return this.secureStorage.getItem(UNREVOKED_TOKEN_KEY);
  }

  removeUnrevokedToken(): Promise<void> {
    return this.secureStorage.removeItem(UNREVOKED_TOKEN_KEY);
  }
}
