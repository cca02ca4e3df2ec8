import type {Offer} from '@gallihaat/models/offer';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {useEndOfferMutation} from '../../services/postsApi';
import {ConfirmRequestSheet} from '../ConfirmRequestSheet';

interface EndOfferSheetProps {
  offer: Offer;
  onSuccess?: () => void;
  onClose: () => void;
}

export function EndOfferSheet({offer, ...sheetProps}: EndOfferSheetProps): React.JSX.Element {
  const {t} = useTranslation('posts');
  const {formatOffer} = useFormatters();
  const [endOffer] = useEndOfferMutation();
  return (
    <ConfirmRequestSheet
      title={t('offer.end.title')}
      message={t('offer.end.message', {offer: formatOffer(offer)})}
      actionLabel={t('offer.end.confirm')}
      successMessage={t('offer.end.done')}
      sendRequest={() => endOffer(offer.id)}
      {...sheetProps}
    />
  );
}
