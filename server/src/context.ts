import type {FastifyBaseLogger} from 'fastify';
import type {Database} from './database/database';
import type {Clock} from './gateways/clock';
import type {Mailer} from './gateways/mailer';
import type {MediaStorage} from './gateways/mediaStorage';
import type {RateLimiters} from './http/rateLimits';
import type {AccessTokenCodec} from './modules/auth/accessToken';
import type {SessionLookup} from './modules/auth/sessionLookup';
import type {EventPublisher} from './realtime/eventPublisher';
import type {Settings} from './settings';

/** What an entry point passes to `buildApp`. */
export interface AppDependencies {
  settings: Settings;
  database: Database;
  clock: Clock;
  mailer: Mailer;
  mediaStorage: MediaStorage;
}

/** What routes pass to services. */
export interface ServiceContext extends AppDependencies {
  accessTokens: AccessTokenCodec;
  events: EventPublisher;
  isSessionActive: SessionLookup;
  logger: FastifyBaseLogger;
  rateLimiters: RateLimiters;
}
