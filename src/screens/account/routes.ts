import type {ScreenLoaders} from '../../navigations/routeTypes';
import {AppSettingsScreen} from './appSettings.screen';
import {EditProfileScreen} from './editProfile.screen';
import {LicencesScreen} from './licences.screen';

export type AccountParamList = {
  Settings: undefined;
  EditProfile: undefined;
  DeleteAccount: undefined;
  DeleteStore: undefined;
  Licences: undefined;
};

export const ACCOUNT_SCREENS: ScreenLoaders<AccountParamList> = {
  Settings: () => AppSettingsScreen,
  EditProfile: () => EditProfileScreen,
  Licences: () => LicencesScreen,
};
