import type {Language} from '@gallihaat/models/language';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';

export type HttpApp = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** The authenticated user behind a request or socket event. A Fastify request satisfies it. */
export interface Caller {
  userId: string;
  language: Language;
}

declare module 'fastify' {
  interface FastifyRequest extends Caller {}

  interface FastifyContextConfig {
    /** Routes require an access token unless they set this. */
    isPublic?: boolean;
  }
}
