import {badgeCountsSchema} from '@gallihaat/models/badges';
import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';
import {getBadgeCounts} from './badges.service';

export function registerAlertRoutes(app: HttpApp, context: ServiceContext): void {
  app.get('/me/badges', {schema: {response: {200: badgeCountsSchema}}}, request =>
    getBadgeCounts(context.database, request.userId),
  );
}
