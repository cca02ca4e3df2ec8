import type {ScreenLoaders} from '../../navigations/routeTypes';

export type LedgerParamList = {
  CustomerLedger: {customerId: string};
  DataExport: undefined;
};

export const LEDGER_SCREENS: ScreenLoaders<LedgerParamList> = {};
