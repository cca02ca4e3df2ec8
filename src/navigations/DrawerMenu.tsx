import {formatPhone} from '@gallihaat/models/phone';
import {useDrawerStatus} from '@react-navigation/drawer';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../components/AppText';
import {getInitial} from '../components/Avatar';
import {Icon} from '../components/Icon';
import {MenuRow} from '../components/MenuRow';
import {ModeControl} from '../components/ModeControl';
import {useCurrentUser, useMode} from '../context/currentUserContext';
import {SignOutButton} from '../screens/account/components/SignOutButton';
import {openScreen} from './navigationRef';

function DrawerProfile(): React.JSX.Element {
  const user = useCurrentUser();
  const insets = useSafeAreaInsets();

  return (
    <View
      className="gap-3 rounded-br-sheet bg-primary px-4 pb-4"
      style={{paddingTop: insets.top + 20}}>
      <View className="flex-row items-center gap-3">
        <View
          aria-hidden
          className="h-14 w-14 items-center justify-center rounded-full border-2 border-white/40 bg-black/20">
          <AppText variant="title" tone="on-primary" allowFontScaling={false}>
            {getInitial(user.name)}
          </AppText>
        </View>
        <View className="flex-1">
          <AppText variant="title" tone="on-primary" numberOfLines={2}>
            {user.name}
          </AppText>
          <AppText variant="secondary" tone="on-primary">
            {formatPhone(user.phone)}
          </AppText>
        </View>
      </View>
      {user.storeName !== null && (
        <View className="max-w-full flex-row items-center gap-1.5 self-start rounded-badge bg-black/20 px-2 py-1">
          <Icon name="storefront-outline" size={16} tone="on-primary" />
          <AppText variant="caption" tone="on-primary" numberOfLines={1} className="shrink">
            {user.storeName}
          </AppText>
        </View>
      )}
    </View>
  );
}

export function DrawerMenu(): React.JSX.Element {
  const {t} = useTranslation();
  const {storeId} = useCurrentUser();
  const mode = useMode();
  const insets = useSafeAreaInsets();
  const isClosed = useDrawerStatus() === 'closed';

  return (
    <View
      aria-hidden={isClosed}
      className="flex-1 bg-surface"
      style={{paddingBottom: insets.bottom}}>
      <ScrollView contentContainerClassName="grow">
        <DrawerProfile />
        <View className="grow gap-2 p-4">
          <View className="mb-2">
            <ModeControl />
          </View>
          {storeId === null && (
            <MenuRow
              icon="store-plus-outline"
              label={t('drawer.openStore')}
              description={t('drawer.openStoreHint')}
              onPress={() => openScreen('SellerOnboarding')}
            />
          )}
          {storeId !== null && mode === 'seller' && (
            <>
              <MenuRow
                icon="storefront-outline"
                label={t('drawer.storePage')}
                onPress={() => openScreen('Storefront', {storeId})}
              />
              <MenuRow
                icon="bullhorn-outline"
                label={t('drawer.storeFeed')}
                onPress={() => openScreen('StoreFeed', {storeId})}
              />
              <MenuRow
                icon="share-variant-outline"
                label={t('drawer.shareCatalog')}
                onPress={() => openScreen('ShareCatalog', {storeId})}
              />
              <MenuRow
                icon="store-cog-outline"
                label={t('drawer.storeSettings')}
                onPress={() => openScreen('StoreSettings')}
              />
            </>
          )}
          {mode === 'buyer' && (
            <MenuRow
              icon="account-edit-outline"
              label={t('drawer.editProfile')}
              onPress={() => openScreen('EditProfile')}
            />
          )}
          <MenuRow
            icon="cog-outline"
            label={t('drawer.settings')}
            onPress={() => openScreen('Settings')}
          />
        </View>
        <View className="px-4 pb-4">
          <SignOutButton />
        </View>
      </ScrollView>
    </View>
  );
}
