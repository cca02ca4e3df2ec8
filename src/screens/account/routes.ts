import type {ScreenLoaders} from '../../navigations/routeTypes';

export type AccountParamList = {
  Settings: undefined;
  EditProfile: undefined;
  DeleteAccount: undefined;
  DeleteStore: undefined;
  Licences: undefined;
};

export const ACCOUNT_SCREENS: ScreenLoaders<AccountParamList> = {};
