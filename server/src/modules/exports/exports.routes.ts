import {exportParamsSchema} from '@gallihaat/models/dataExport';
import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';
import {requireOwnedStore} from '../stores/storeAccess.service';
import {exportCustomers} from './customerExport.service';
import {exportItems} from './itemExport.service';
import {exportLedger} from './ledgerExport.service';
import {exportOrders} from './orderExport.service';

const EXPORTERS = {
  customers: exportCustomers,
  ledger: exportLedger,
  orders: exportOrders,
  items: exportItems,
};

export function registerExportRoutes(app: HttpApp, {database}: ServiceContext): void {
  app.get(
    '/stores/:storeId/exports/:dataset',
    {schema: {params: exportParamsSchema, produces: ['text/csv']}},
    async ({language, params, userId}, reply) => {
      const store = await requireOwnedStore(database, params.storeId, userId);
      const stream = await EXPORTERS[params.dataset](database, store.id, language);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${params.dataset}.csv"`)
        .send(stream);
    },
  );
}
