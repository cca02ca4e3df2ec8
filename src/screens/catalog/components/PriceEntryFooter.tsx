import {useTranslation} from 'react-i18next';
import {AlertBanner} from '../../../components/AlertBanner';
import {AppButton, type AppButtonProps} from '../../../components/AppButton';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {FooterBar} from '../../../components/FooterBar';
import type {PriceEntries, PriceEntry} from '../usePriceEntries';

interface PriceEntryFooterProps {
  entries: Pick<PriceEntries<PriceEntry>, 'isValidated' | 'invalidEntry'>;
  saveError: unknown;
  action: AppButtonProps;
}

/** Names an invalid entry, because its row may be scrolled or filtered out of view. */
export function PriceEntryFooter({
  entries: {isValidated, invalidEntry},
  saveError,
  action,
}: PriceEntryFooterProps): React.JSX.Element {
  const {t} = useTranslation('catalog');
  return (
    <FooterBar>
      {isValidated && invalidEntry ? (
        <AlertBanner tone="danger" message={t('checkPrice', {name: invalidEntry.name})} />
      ) : (
        <ErrorBanner error={saveError} onRetry={action.onPress} />
      )}
      <AppButton requiresNetwork {...action} />
    </FooterBar>
  );
}
