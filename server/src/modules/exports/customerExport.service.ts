import type {Language} from '@gallihaat/models/language';
import {NIL_UUID} from '@gallihaat/models/primitives';
import type {Readable} from 'node:stream';
import type {Database, Row} from '../../database/database';
import {getTranslator} from '../../locales/translator';
import {convertToRupees, formatPhoneCell, formatTimeCell} from './cellFormats';
import {createCsvStream, EXPORT_BATCH_SIZE} from './csvStream';

export function exportCustomers(
  database: Database,
  storeId: string,
  language: Language,
): Promise<Readable> {
  const t = getTranslator(language, 'exports');
  const [yesLabel, noLabel] = [t('yes'), t('no')];

  return createCsvStream<Row<'customers'>>({
    readBatch: lastCustomer =>
      database
        .selectFrom('customers')
        .selectAll()
        .where('storeId', '=', storeId)
        .where('archivedAt', 'is', null)
        .where('id', lastCustomer ? '>' : '>=', lastCustomer?.id ?? NIL_UUID)
        .orderBy('id')
        .limit(EXPORT_BATCH_SIZE)
        .execute(),
    columns: {
      [t('columns.customer')]: customer => customer.name,
      [t('columns.phone')]: customer => formatPhoneCell(customer.phone),
      [t('columns.balance')]: customer => convertToRupees(customer.balanceMinor),
      [t('columns.dueSince')]: customer => formatTimeCell(customer.dueSince),
      [t('columns.lastActivity')]: customer => formatTimeCell(customer.lastActivityAt),
      [t('columns.creditLimit')]: customer => convertToRupees(customer.creditLimitMinor),
      [t('columns.isRegistered')]: customer => (customer.buyerId ? yesLabel : noLabel),
    },
  });
}
