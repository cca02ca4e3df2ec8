import type {MessageItem} from '@gallihaat/models/chat';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Thumbnail} from '../../../components/Thumbnail';
import {useAppSelector} from '../../../hooks/reduxHooks';
import {useFormatters} from '../../../hooks/useFormatters';
import {ITEM_CATEGORY_ICONS} from '../../../utils/categoryIcons';

/** An item's photo, name and list price. `children` go at the end of the row. */
export function ItemSummary({
  item,
  children,
}: PropsWithChildren<{item: MessageItem}>): React.JSX.Element {
  const {t} = useTranslation('chat');
  const {formatUnitPrice} = useFormatters();
  const language = useAppSelector(state => state.preferences.language);

  return (
    <View className="flex-row items-center gap-3">
      <Thumbnail
        photoUrl={item.photoUrl}
        icon={ITEM_CATEGORY_ICONS[item.category]}
        className="h-12 w-12 rounded-tile"
      />
      <View className="flex-1">
        <AppText variant="heading" numberOfLines={2}>
          {item.names[language]}
        </AppText>
        <AppText variant="secondary" tone="muted">
          {t('item.listPrice', {price: formatUnitPrice(item.priceMinor, item.unit)})}
        </AppText>
      </View>
      {children}
    </View>
  );
}
