import type {ScreenLoaders} from '../../navigations/routeTypes';
import {AppSettingsScreen} from './appSettings.screen';
import {DeleteAccountScreen} from './deleteAccount.screen';
import {DeleteStoreScreen} from './deleteStore.screen';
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
  DeleteAccount: () => DeleteAccountScreen,
  DeleteStore: () => DeleteStoreScreen,
  Licences: () => LicencesScreen,
};
