import {customerParamsSchema} from '@gallihaat/models/customer';
import {
  balanceSummarySchema,
  createLedgerEntrySchema,
  ledgerEntryParamsSchema,
  ledgerEntrySchema,
  reverseLedgerEntrySchema,
  statementQuerySchema,
  storeBalanceSchema,
} from '@gallihaat/models/ledger';
import {buildPageSchema, pageQuerySchema} from '@gallihaat/models/pagination';
import {storeParamsSchema} from '@gallihaat/models/store';
import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';
import {requireOwnedStore} from '../stores/storeAccess.service';
import {
  getBuyerBalanceSummary,
  getStoreBalanceSummary,
  listBuyerBalances,
} from './balances.service';
import {registerCustomerRoutes} from './customers.routes';
import {createLedgerEntry, listLedgerEntries, reverseLedgerEntry} from './entries.service';
import {getStatement} from './statement.service';

export function registerLedgerRoutes(app: HttpApp, context: ServiceContext): void {
  const {database} = context;
  registerCustomerRoutes(app, context);

  app.get(
    '/me/balances',
    {schema: {querystring: pageQuerySchema, response: {200: buildPageSchema(storeBalanceSchema)}}},
    request => listBuyerBalances(context, request.userId, request.query),
  );

  app.get('/me/balance-summary', {schema: {response: {200: balanceSummarySchema}}}, request =>
    getBuyerBalanceSummary(database, request.userId),
  );

  app.get(
    '/stores/:storeId/balance-summary',
    {schema: {params: storeParamsSchema, response: {200: balanceSummarySchema}}},
    async ({params, userId}) => {
      await requireOwnedStore(database, params.storeId, userId);
      return getStoreBalanceSummary(database, params.storeId);
    },
  );

  app.get(
    '/stores/:storeId/customers/:customerId/ledger-entries',
    {
      schema: {
        params: customerParamsSchema,
        querystring: pageQuerySchema,
        response: {200: buildPageSchema(ledgerEntrySchema)},
      },
    },
    async ({params, query, userId}) => {
      await requireOwnedStore(database, params.storeId, userId);
      return listLedgerEntries(database, params, query);
    },
  );

  app.post(
    '/stores/:storeId/customers/:customerId/ledger-entries',
    {
      schema: {
        params: customerParamsSchema,
        body: createLedgerEntrySchema,
        response: {201: ledgerEntrySchema},
      },
    },
    async ({body, params, userId}, reply) => {
      await requireOwnedStore(database, params.storeId, userId);
      return reply.code(201).send(await createLedgerEntry(context, userId, params, body));
    },
  );

  app.post(
    '/stores/:storeId/customers/:customerId/ledger-entries/:entryId/reversal',
    {
      schema: {
        params: ledgerEntryParamsSchema,
        body: reverseLedgerEntrySchema,
        response: {201: ledgerEntrySchema},
      },
    },
    async ({body, params, userId}, reply) => {
      await requireOwnedStore(database, params.storeId, userId);
      return reply.code(201).send(await reverseLedgerEntry(context, userId, params, body.id));
    },
  );

  app.get(
    '/stores/:storeId/customers/:customerId/statement',
    {
      schema: {
        params: customerParamsSchema,
        querystring: statementQuerySchema,
        produces: ['application/pdf'],
      },
    },
    async ({language, params, query, userId}, reply) => {
      const store = await requireOwnedStore(database, params.storeId, userId);
      const statement = await getStatement(context, store, params.customerId, query);
      // Imported on first use, so that pdfkit and the fonts add nothing to start-up or idle memory.
      const {renderStatementPdf} = await import('./statementPdf');
      const content = await renderStatementPdf(statement, language);
      return reply
        .type('application/pdf')
        .header('content-disposition', 'attachment; filename="statement.pdf"')
        .send(content);
    },
  );
}
