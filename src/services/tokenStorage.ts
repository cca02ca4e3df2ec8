import {ACCESS_TOKEN_LIFETIME_SECONDS, type SessionTokens} from '@gallihaat/models/auth';
import type {SecureStorage} from '../platform/platformServices';
import {createSerialQueue} from '../utils/serialQueue';

const TOKENS_KEY = 'sessionTokens';
const UNREVOKED_TOKEN_KEY = 'unrevokedRefreshToken';

export interface StoredTokens extends SessionTokens {
  /** Milliseconds on the device's clock, not the server's. Absent in tokens stored by 1.0.0. */
  accessTokenExpiresAt?: number;
}

/** Keeps the session's tokens in the keychain, and in memory after the first read. */
export class TokenStorage {
  private tokens: Promise<StoredTokens | null> | undefined;
  private unrevokedToken: string | undefined;
  // A slow save must not finish after the removal that followed it.
  private readonly enqueueWrite = createSerialQueue();

  constructor(private readonly secureStorage: SecureStorage) {}

  readTokens(): Promise<StoredTokens | null> {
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

  saveTokens(issuedTokens: SessionTokens): Promise<void> {
    const accessTokenExpiresAt = Date.now() + ACCESS_TOKEN_LIFETIME_SECONDS * 1000;
    const tokens = {...issuedTokens, accessTokenExpiresAt};
    this.tokens = Promise.resolve(tokens);
    return this.enqueueWrite(() => this.secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)));
  }

  /** Whether a restart would read tokens. After a failed write, they are not those in memory. */
  async hasPersistedTokens(): Promise<boolean> {
    return (await this.secureStorage.getItem(TOKENS_KEY)) !== null;
  }

  /** Removes the tokens, keeping the refresh token aside until the server has revoked it. */
  removeTokens(): Promise<void> {
    const previousTokens = this.readTokens();
    this.tokens = Promise.resolve(null);
    return this.enqueueWrite(async () => {
      try {
        const refreshToken = (await previousTokens)?.refreshToken;
        if (refreshToken) {
          this.unrevokedToken = refreshToken;
          await this.secureStorage.setItem(UNREVOKED_TOKEN_KEY, refreshToken);
        }
      } finally {
        await this.secureStorage.removeItem(TOKENS_KEY);
      }
    });
  }

  async readUnrevokedToken(): Promise<string | null> {
    return this.unrevokedToken ?? this.secureStorage.getItem(UNREVOKED_TOKEN_KEY);
  }

  removeUnrevokedToken(): Promise<void> {
    this.unrevokedToken = undefined;
    return this.secureStorage.removeItem(UNREVOKED_TOKEN_KEY);
  }
}
