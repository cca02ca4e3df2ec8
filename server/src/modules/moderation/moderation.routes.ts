import {createReportSchema, reportSchema} from '@gallihaat/models/moderation';
import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';
import {createReport} from './reports.service';

export function registerModerationRoutes(app: HttpApp, context: ServiceContext): void {
  app.post(
    '/reports',
    {schema: {body: createReportSchema, response: {201: reportSchema}}},
    async ({userId, body}, reply) =>
      reply.code(201).send(await createReport(context, userId, body)),
  );
}
