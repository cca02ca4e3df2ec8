import type {Store} from '@gallihaat/models/store';
import type {StoreItem} from '@gallihaat/models/storeItem';
import type {Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {QrCode} from '../../../components/QrCode';
import {useFormatters} from '../../../hooks/useFormatters';
import {STORE_CATEGORY_ICONS} from '../../../utils/categoryIcons';
import {CardItem} from './CardItem';
import {CardPhoto} from './CardPhoto';
import {CardText} from './CardText';
import {HeaderEdge} from './HeaderEdge';

const QR_CODE_SIZE = 116;

interface ShareCardProps {
  store: Store;
  items: StoreItem[];
  onPhotoSettled: (photoUrl: string) => void;
  ref: Ref<View>;
}

/** The shared image. It carries the link, because WhatsApp on iOS drops an image's text. */
export function ShareCard({store, items, onPhotoSettled, ref}: ShareCardProps): React.JSX.Element {
  const {t} = useTranslation(['sharing', 'terms']);
  const {formatOffer, formatDate} = useFormatters();
  const latestOffer = store.offers[store.offers.length - 1];
  const hasLargeStorePhoto = items.length === 0 && store.photoUrl !== null;
  const storePhoto = (
    <CardPhoto
      photoUrl={store.photoUrl}
      icon={STORE_CATEGORY_ICONS[store.category]}
      isFullWidth={hasLargeStorePhoto}
      onSettled={onPhotoSettled}
    />
  );

  return (
    // Opaque and square, because WhatsApp turns transparent corners black.
    <View ref={ref} collapsable={false} className="bg-surface">
      <View className="flex-row items-center gap-3 bg-primary px-4 pb-3 pt-4">
        <View className="flex-1">
          <CardText variant="title" tone="on-primary">
            {store.name}
          </CardText>
          <CardText variant="secondary" tone="on-primary">
            {t(`terms:storeCategories.${store.category}`)}
            {store.deliveryRadiusKm > 0 &&
              ` · ${t('card.delivery', {radiusKm: store.deliveryRadiusKm})}`}
          </CardText>
        </View>
        {!hasLargeStorePhoto && (
          <View className="rounded-control bg-surface p-0.5">{storePhoto}</View>
        )}
      </View>
      <HeaderEdge />

      <View className="gap-2 px-4 py-3">
        {hasLargeStorePhoto && storePhoto}
        {latestOffer && (
          <View className="items-center rounded-control bg-success/10 px-3 py-1">
            <CardText variant="heading" tone="success" className="text-center">
              {formatOffer(latestOffer)}
            </CardText>
            <CardText variant="caption">
              {t('card.offerExpiry', {date: formatDate(latestOffer.expiresAt, 'date')})}
            </CardText>
          </View>
        )}
        {items.map(item => (
          <CardItem
            key={item.id}
            item={item}
            hasLargePhoto={items.length === 1 && item.photoUrl !== null}
            onPhotoSettled={onPhotoSettled}
          />
        ))}
        {items.length === 0 && (
          <CardText variant="heading" className="py-2 text-center">
            {t('card.noItems')}
          </CardText>
        )}
      </View>

      <View className="flex-row items-center gap-3 border-t border-border bg-background p-3">
        <QrCode text={store.shareUrl} label={t('card.qrCode')} size={QR_CODE_SIZE} />
        <View className="flex-1 gap-1">
          <CardText variant="strong">{t('card.scan')}</CardText>
          <CardText variant="caption" tone="muted">
            {store.shareUrl.replace(/^https:\/\//, '')}
          </CardText>
          <CardText variant="heading" tone="accent">
            {t('terms:appName')}
          </CardText>
        </View>
      </View>
    </View>
  );
}
