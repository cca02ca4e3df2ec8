import {formatTimestamp, type DateStyle} from './calendar';
import type {Language} from './language';
import {formatMoney} from './money';
import type {OfferTerms} from './offer';
import type {Timestamp} from './primitives';
import {getDisplayQuantity} from './quantity';
import type {Unit} from './units';
import type {TFunction} from 'i18next';

export interface Formatters {
  /** `500 g`, `2 packs` */
  formatQuantity(qty: number, unit: Unit): string;
  /** `₹140 / kg` */
  formatUnitPrice(priceMinor: number, unit: Unit): string;
  /** `450 m`, `1.2 km` */
  formatDistance(distanceKm: number): string;
  /** `10% off` */
  formatDiscount(offer: Pick<OfferTerms, 'kind' | 'value'>): string;
  /** `10% off on ₹500 or more` */
  formatOffer(offer: Omit<OfferTerms, 'id'>): string;
  formatDate(timestamp: Timestamp, style: DateStyle): string;
}

/** The language-dependent formats that the app and the server's pages share. */
export function createFormatters(t: TFunction<'terms'>, language: Language): Formatters {
  const formatDiscount: Formatters['formatDiscount'] = ({kind, value}) =>
    kind === 'percent'
      ? t('offer.percent', {value})
      : t('offer.flat', {amount: formatMoney(value)});

  return {
    formatQuantity: (qty, storedUnit) => {
      const {count, unit} = getDisplayQuantity(qty, storedUnit);
      return t(`quantities.${unit}`, {count});
    },
    formatUnitPrice: (priceMinor, unit) =>
      t('unitPrice', {price: formatMoney(priceMinor), unit: t(`units.${unit}`)}),
    formatDistance: distanceKm => {
      const metres = Math.round(distanceKm * 100) * 10;
      return metres < 1000
        ? t('distance.metres', {value: metres})
        : t('distance.kilometres', {value: Math.round(distanceKm * 10) / 10});
    },
    formatDiscount,
    formatOffer: offer =>
      offer.minOrderMinor === 0
        ? formatDiscount(offer)
        : t('offer.withMinimum', {
            discount: formatDiscount(offer),
            minimum: formatMoney(offer.minOrderMinor),
          }),
    formatDate: (timestamp, style) => formatTimestamp(timestamp, style, language),
  };
}
