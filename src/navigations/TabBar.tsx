import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../components/AppText';
import {CountBadge} from '../components/CountBadge';
import {Icon, type IconName} from '../components/Icon';
import type {TabParamList} from './routeTypes';
import {useTabBadgeCounts} from './useTabBadgeCounts';

const TAB_ICONS: Record<keyof TabParamList, {active: IconName; inactive: IconName}> = {
  Home: {active: 'home', inactive: 'home-outline'},
  Orders: {active: 'receipt-text', inactive: 'receipt-text-outline'},
  Chats: {active: 'chat', inactive: 'chat-outline'},
  Groups: {active: 'account-group', inactive: 'account-group-outline'},
  Balances: {active: 'notebook', inactive: 'notebook-outline'},
  Dashboard: {active: 'view-dashboard', inactive: 'view-dashboard-outline'},
  Catalog: {active: 'basket', inactive: 'basket-outline'},
  Customers: {active: 'notebook', inactive: 'notebook-outline'},
};

export function TabBar({state, navigation, insets}: BottomTabBarProps): React.JSX.Element {
  const {t} = useTranslation();
  const badgeCounts = useTabBadgeCounts();

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{paddingBottom: insets.bottom}}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isActive = index === state.index;
        const tone = isActive ? 'accent' : 'muted';
        const label = t(`tabs.${name}`);
        const count = badgeCounts[name] ?? 0;
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={isActive}
            aria-label={count > 0 ? t('tabWithBadge', {label, badgeCount: count}) : label}
            onPress={() => navigation.navigate(name)}
            className="min-h-14 flex-1 items-center pb-1 pt-2 active:opacity-60">
            <View
              className={`h-8 w-14 items-center justify-center rounded-chip ${isActive ? 'bg-accent/10' : ''}`}>
              <Icon name={TAB_ICONS[name][isActive ? 'active' : 'inactive']} tone={tone} />
              <View className="absolute -top-1 left-8">
                <CountBadge count={count} />
              </View>
            </View>
            <AppText variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
