import {createDrawerNavigator} from '@react-navigation/drawer';
import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '../context/currentUserContext';
import {DrawerMenu} from './DrawerMenu';
import {MainStack} from './MainStack';
import type {DrawerParamList} from './navigationRef';

const Drawer = createDrawerNavigator<DrawerParamList>();

function renderDrawerMenu(): React.JSX.Element {
  return <DrawerMenu />;
}

export function MainDrawer(): React.JSX.Element {
  const {t} = useTranslation();
  const {storeId} = useCurrentUser();

  return (
    <Drawer.Navigator
      drawerContent={renderDrawerMenu}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        // The edge swipe belongs to the system's back gesture.
        swipeEdgeWidth: 0,
        overlayAccessibilityLabel: t('closeMenu'),
      }}>
      {/* Opening or deleting a store restarts the stack at the first tab. */}
      <Drawer.Screen name="Main" navigationKey={storeId ?? 'none'} component={MainStack} />
    </Drawer.Navigator>
  );
}
