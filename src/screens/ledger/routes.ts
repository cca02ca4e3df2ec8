import type {ScreenLoaders} from '../../navigations/routeTypes';
import {CustomerLedgerScreen} from './customerLedger.screen';
import {CustomerSettingsScreen} from './customerSettings.screen';
import {CustomPriceListScreen} from './customPriceList.screen';
import {DataExportScreen} from './dataExport.screen';
import {MergedLedgerScreen} from './mergedLedger.screen';

export type LedgerParamList = {
  CustomerLedger: {customerId: string};
  CustomerSettings: {customerId: string};
  CustomPrices: {customerId: string; customerName: string};
  DataExport: undefined;
  /** The read-only entries of a customer that was merged into another. */
  MergedLedger: {customerId: string; customerName: string};
};

export const LEDGER_SCREENS: ScreenLoaders<LedgerParamList> = {
  CustomerLedger: () => CustomerLedgerScreen,
  CustomerSettings: () => CustomerSettingsScreen,
  CustomPrices: () => CustomPriceListScreen,
  DataExport: () => DataExportScreen,
  MergedLedger: () => MergedLedgerScreen,
};
