import type {Offer} from '@gallihaat/models/offer';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {Card} from '../../../components/Card';
import {EndOfferSheet} from '../../../components/posts/EndOfferSheet';
import {OfferSummary} from '../../../components/posts/OfferSummary';
import {SectionTitle} from '../../../components/SectionTitle';
import {useFormatters} from '../../../hooks/useFormatters';

/** Lets the owner end any valid offer, including one posted to a group that they have since left. */
export function ValidOffersCard({offers}: {offers: Offer[]}): React.JSX.Element {
  const {t} = useTranslation('posts');
  const {formatOffer} = useFormatters();
  const [selectedOffer, setSelectedOffer] = useState<Offer | null>(null);

  return (
    <Card className="gap-2 px-4 pb-4 pt-2">
      <SectionTitle title={t('storeFeed.validOffers')} />
      {offers.map(offer => (
        <OfferSummary key={offer.id} offer={offer}>
          <AppButton
            variant="neutral"
            label={t('offer.end.open')}
            accessibilityLabel={t('offer.end.openOffer', {offer: formatOffer(offer)})}
            onPress={() => setSelectedOffer(offer)}
          />
        </OfferSummary>
      ))}
      {selectedOffer && (
        <EndOfferSheet offer={selectedOffer} onClose={() => setSelectedOffer(null)} />
      )}
    </Card>
  );
}
