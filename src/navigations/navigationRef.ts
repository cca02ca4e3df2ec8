import {
  createNavigationContainerRef,
  DrawerActions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {StackParamList} from './routeTypes';

export type DrawerParamList = {Main: NavigatorScreenParams<StackParamList>};

export const navigationRef = createNavigationContainerRef<DrawerParamList>();

/** Opens a stack screen from outside the stack: the drawer, an alert or a deep link. */
export function openScreen<Name extends keyof StackParamList>(
  screen: Name,
  params?: StackParamList[Name],
): void {
  navigationRef.dispatch(DrawerActions.closeDrawer());
  navigationRef.navigate('Main', {screen, params} as DrawerParamList['Main']);
}
