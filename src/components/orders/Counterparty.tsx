import type {OrderSummary} from '@gallihaat/models/order';
import type {Role} from '@gallihaat/models/primitives';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {STORE_CATEGORY_ICONS} from '../../utils/categoryIcons';
import {AppText} from '../AppText';
import {Avatar} from '../Avatar';
import {Thumbnail} from '../Thumbnail';

// It grows with the text size, which wraps `children` under the name.
const MIN_NAME_WIDTH = 100;

interface CounterpartyProps extends PropsWithChildren {
  order: OrderSummary;
  viewerRole: Role;
  subtitle?: string;
}

/** Null for a buyer who has deleted their account. */
export function getCounterpartyName(order: OrderSummary, viewerRole: Role): string | null {
  if (viewerRole === 'buyer') {
    return order.storeName;
  }
  return order.buyerId ? order.buyerName : null;
}

/** The store for a buyer, and the buyer for a seller. `children` go at the end of the row. */
export function Counterparty({
  order,
  viewerRole,
  subtitle,
  children,
}: CounterpartyProps): React.JSX.Element {
  const {t} = useTranslation('terms');
  const {fontScale} = useWindowDimensions();
  const name = getCounterpartyName(order, viewerRole) ?? t('deletedUser');

  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      {viewerRole === 'seller' ? (
        <Avatar name={name} />
      ) : (
        <Thumbnail
          photoUrl={order.storePhotoUrl}
          icon={STORE_CATEGORY_ICONS[order.storeCategory]}
          className="h-11 w-11 rounded-tile"
        />
      )}
      <View className="flex-1" style={{minWidth: MIN_NAME_WIDTH * fontScale}}>
        <AppText variant="heading" numberOfLines={2}>
          {name}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" tone="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}
