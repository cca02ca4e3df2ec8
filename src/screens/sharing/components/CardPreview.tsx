import type {Store} from '@gallihaat/models/store';
import type {StoreItem} from '@gallihaat/models/storeItem';
import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {IconTile} from '../../../components/IconTile';
import {RowCard} from '../../../components/RowCard';
import {ScrollContent} from '../../../components/ScrollContent';
import {ThemeScope} from '../../../context/colorSchemeContext';
import {useCardSharing} from '../useCardSharing';
import {MAX_CARD_ITEM_COUNT} from '../useInitialCardItems';
import {usePhotoLoading} from '../usePhotoLoading';
import {ShareCard} from './ShareCard';
import {ShareTargetBar} from './ShareTargetBar';

interface CardPreviewProps {
  store: Store;
  items: StoreItem[];
  /** Sharing waits for the fetch, because cached prices and offers may be stale. */
  isFetching: boolean;
  itemsError: unknown;
  onRetry: () => void;
  onPickItems: () => void;
}

export function listPhotoUrls(store: Store, items: StoreItem[]): string[] {
  return [store, ...items].flatMap(({photoUrl}) => photoUrl ?? []);
}

/** Needs a `key` that changes with its photos, so that it waits for the new ones to load. */
export function CardPreview({
  store,
  items,
  isFetching,
  itemsError,
  onRetry,
  onPickItems,
}: CardPreviewProps): React.JSX.Element {
  const {t} = useTranslation('sharing');
  const {cardRef, capturingTarget, shareCard} = useCardSharing(store);
  const {isLoadingPhotos, markPhotoSettled} = usePhotoLoading(listPhotoUrls(store, items));

  return (
    <>
      <ScrollContent>
        <ErrorBanner error={itemsError} onRetry={onRetry} />
        <RowCard
          title={t('picker.title')}
          subtitle={t('picker.count', {itemCount: items.length, limit: MAX_CARD_ITEM_COUNT})}
          leading={<IconTile icon="format-list-checks" />}
          onPress={onPickItems}
        />
        <ThemeScope
          colorScheme="light"
          className="w-full max-w-sm self-center overflow-hidden rounded-card border border-border">
          <ShareCard ref={cardRef} store={store} items={items} onPhotoSettled={markPhotoSettled} />
        </ThemeScope>
      </ScrollContent>
      <ShareTargetBar
        isCardReady={!isLoadingPhotos && !isFetching}
        capturingTarget={capturingTarget}
        onShare={shareCard}
      />
    </>
  );
}
