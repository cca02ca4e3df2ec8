import type {ScreenLoaders} from '../../navigations/routeTypes';
import {CustomerLedgerScreen} from './customerLedger.screen';
import {CustomerSettingsScreen} from './customerSettings.screen';
import {CustomPriceListScreen} from './customPriceList.screen';
import {DataExportScreen} from './dataExport.screen';

export type LedgerParamList = {
  CustomerLedger: {customerId: string};
  CustomerSettings: {customerId: string};
  CustomPrices: {customerId: string; customerName: string};
  DataExport: undefined;
};

export const LEDGER_SCREENS: ScreenLoaders<LedgerParamList> = {
  CustomerLedger: () => CustomerLedgerScreen,
  CustomerSettings: () => CustomerSettingsScreen,
  CustomPrices: () => CustomPriceListScreen,
  DataExport: () => DataExportScreen,
};
