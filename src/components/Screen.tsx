import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {DrawerActions, NavigationRouteContext, useNavigation} from '@react-navigation/native';
import {useContext, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText, MAX_CONTROL_FONT_SCALE} from './AppText';
import {IconButton, type IconAction} from './IconButton';
import {OfflineBanner} from './OfflineBanner';

interface ScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  actions?: IconAction[];
}

/** The frame of every screen: header, offline banner and safe areas. A tab gets the menu button. */
export function Screen({title, subtitle, actions = [], children}: ScreenProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  // navigation.canGoBack() is still false in the first render of a screen that the drawer opens.
  const isPushed = useContext(NavigationRouteContext) !== undefined && !isTab;

  return (
    <View
      className="flex-1 bg-background"
      style={isTab ? undefined : {paddingBottom: insets.bottom}}>
      <View className="bg-primary" style={{paddingTop: insets.top}}>
        <View className="min-h-14 flex-row items-center px-1">
          {isTab && (
            <IconButton
              icon="menu"
              tone="on-primary"
              label={t('openMenu')}
              onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
            />
          )}
          {isPushed && (
            <IconButton
              icon="arrow-left"
              tone="on-primary"
              label={t('back')}
              onPress={navigation.goBack}
            />
          )}
          <View className="flex-1 px-2">
            <AppText
              role="heading"
              variant="title"
              tone="on-primary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText
                variant="secondary"
                tone="on-primary"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                className="-mt-1.5 pb-1">
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {actions.map(action => (
            <IconButton key={action.label} tone="on-primary" {...action} />
          ))}
        </View>
      </View>
      <OfflineBanner />
      <View className="flex-1">{children}</View>
    </View>
  );
}
