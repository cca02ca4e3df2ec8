import type {SessionTokens} from '@gallihaat/models/auth';
import type {Language} from '@gallihaat/models/language';
import axios, {type AxiosRequestConfig} from 'axios';
import type {SecureStorage} from '../platform/platformServices';
import {TokenStorage, type StoredTokens} from './tokenStorage';

const REQUEST_TIMEOUT_MS = 20_000;

export interface HttpRequest extends AxiosRequestConfig {
  /** Sends no access token, so a 401 does not cause a refresh. */
  isPublic?: boolean;
  signal?: AbortSignal;
}

interface HttpClientOptions {
  apiUrl: string;
  secureStorage: SecureStorage;
  getLanguage: () => Language;
  onSessionExpired: () => void;
}

function isUnauthorized(error: unknown): boolean {
  return axios.isAxiosError(error) && error.response?.status === 401;
}

export class HttpClient {
  private readonly tokenStorage: TokenStorage;
  private readonly activeRequests = new Set<AbortController>();
  private activeRefresh: Promise<string> | undefined;

  constructor(private readonly options: HttpClientOptions) {
    this.tokenStorage = new TokenStorage(options.secureStorage);
  }

  /** Resolves to the response body. A 401 causes one token refresh and one retry. */
  async sendRequest<Body>({isPublic, ...request}: HttpRequest): Promise<Body> {
    if (isPublic) {
      return this.executeRequest(request);
    }
    const accessToken = await this.getAccessToken();
    try {
      return await this.executeRequest<Body>(request, accessToken);
    } catch (error) {
      if (!isUnauthorized(error)) {
        throw error;
      }
      return this.executeRequest(request, await this.refreshAccessToken(accessToken));
    }
  }

  /** Refreshes an expired token first, so that no request is sent only to receive a 401. */
  async getAccessToken(): Promise<string> {
    const {accessToken, accessTokenExpiresAt = Infinity} = await this.requireTokens();
    return Date.now() < accessTokenExpiresAt ? accessToken : this.refreshAccessToken(accessToken);
  }

  /** Returns a successor of `invalidToken`. Concurrent callers, REST or socket, share one refresh. */
  async refreshAccessToken(invalidToken: string): Promise<string> {
    const {accessToken, refreshToken} = await this.requireTokens();
    if (accessToken !== invalidToken) {
      return accessToken;
    }
    this.activeRefresh ??= this.rotateTokens(refreshToken).finally(() => {
      this.activeRefresh = undefined;
    });
    return this.activeRefresh;
  }

  saveTokens(tokens: SessionTokens): Promise<void> {
    return this.tokenStorage.saveTokens(tokens);
  }

  hasPersistedTokens(): Promise<boolean> {
    return this.tokenStorage.hasPersistedTokens();
  }

  async endSession(): Promise<void> {
    this.activeRequests.forEach(controller => controller.abort());
    try {
      await this.tokenStorage.removeTokens();
    } finally {
      await this.revokeEndedSession();
    }
  }

  /** Revokes the last ended session. After a failure, the next call tries again. */
  async revokeEndedSession(): Promise<void> {
    const refreshToken = await this.tokenStorage.readUnrevokedToken();
    if (!refreshToken) {
      return;
    }
    try {
      await this.executeRequest({method: 'POST', url: '/auth/logout', data: {refreshToken}});
    } catch {
      return;
    }
    await this.tokenStorage.removeUnrevokedToken();
  }

  private async requireTokens(): Promise<StoredTokens> {
    const tokens = await this.tokenStorage.readTokens();
    if (!tokens) {
      this.options.onSessionExpired();
      throw new axios.CanceledError('The keychain holds no session tokens');
    }
    return tokens;
  }

  private async rotateTokens(refreshToken: string): Promise<string> {
    try {
      const tokens = await this.executeRequest<SessionTokens>({
        method: 'POST',
        url: '/auth/refresh',
        data: {refreshToken},
      });
      await this.tokenStorage.saveTokens(tokens);
      // Rejects if the session ended during the keychain write.
      return (await this.requireTokens()).accessToken;
    } catch (error) {
      // Only a 401 ends the session; a network or server failure keeps the tokens.
      if (isUnauthorized(error)) {
        this.options.onSessionExpired();
      }
      throw error;
    }
  }

  private async executeRequest<Body>(request: HttpRequest, accessToken?: string): Promise<Body> {
    if (request.signal?.aborted) {
      throw new axios.CanceledError('signal was aborted before the request started');
    }
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    request.signal?.addEventListener('abort', abortRequest);
    this.activeRequests.add(controller);
    try {
      const response = await axios.request<Body>({
        baseURL: this.options.apiUrl,
        timeout: REQUEST_TIMEOUT_MS,
        ...request,
        signal: controller.signal,
        headers: {
          ...request.headers,
          'Accept-Language': this.options.getLanguage(),
          Authorization: accessToken && `Bearer ${accessToken}`,
        },
      });
      return response.data;
    } finally {
      request.signal?.removeEventListener('abort', abortRequest);
      this.activeRequests.delete(controller);
    }
  }
}
