import {sql} from 'kysely';
import {z} from 'zod';
import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';

export function registerHealthRoutes(app: HttpApp, {database}: ServiceContext): void {
  app.get(
    '/health',
    {config: {isPublic: true}, schema: {response: {200: z.object({status: z.string()})}}},
    async () => {
      await sql`SELECT 1`.execute(database);
      return {status: 'ok'};
    },
  );
}
