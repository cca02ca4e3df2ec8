import {formatMoney} from '@gallihaat/models/money';
import type {StoreItem} from '@gallihaat/models/storeItem';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ITEM_CATEGORY_ICONS} from '../../../utils/categoryIcons';
import {CardPhoto} from './CardPhoto';
import {CardText} from './CardText';

interface CardItemProps {
  /** Excludes `resolvedPriceMinor`, which can be the sender's private price. */
  item: Pick<StoreItem, 'name' | 'category' | 'photoUrl' | 'priceMinor' | 'unit'>;
  hasLargePhoto: boolean;
  onPhotoSettled: (photoUrl: string) => void;
}

export function CardItem({item, hasLargePhoto, onPhotoSettled}: CardItemProps): React.JSX.Element {
  const {t} = useTranslation('terms');
  const photo = (
    <CardPhoto
      photoUrl={item.photoUrl}
      icon={ITEM_CATEGORY_ICONS[item.category]}
      isFullWidth={hasLargePhoto}
      onSettled={onPhotoSettled}
    />
  );

  return (
    <>
      {hasLargePhoto && photo}
      <View className="flex-row items-center gap-3">
        {!hasLargePhoto && photo}
        {/* Never truncated: the end of a name is often the pack size that the price is for. */}
        <CardText variant="strong" className="flex-1">
          {item.name}
        </CardText>
        <View className="items-end">
          <CardText variant="heading" tone="accent">
            {formatMoney(item.priceMinor)}
          </CardText>
          <CardText variant="caption" tone="muted" className="-mt-1">
            {`/ ${t(`units.${item.unit}`)}`}
          </CardText>
        </View>
      </View>
    </>
  );
}
