import {dashboardSchema} from '@gallihaat/models/dashboard';
import {storeParamsSchema} from '@gallihaat/models/store';
import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';
import {requireOwnedStore} from '../stores/storeAccess.service';
import {getDashboard} from './dashboard.service';

export function registerDashboardRoutes(app: HttpApp, context: ServiceContext): void {
  app.get(
    '/stores/:storeId/dashboard',
    {schema: {params: storeParamsSchema, response: {200: dashboardSchema}}},
    async ({params, userId, language}) => {
      const store = await requireOwnedStore(context.database, params.storeId, userId);
      return getDashboard(context, store.id, language);
    },
  );
}
