import {UNITS} from '@gallihaat/models/units';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LineSheet} from '../../../components/cart/LineSheet';
import {ItemPickerSheet} from '../../../components/ItemPickerSheet';
import {MenuRow} from '../../../components/MenuRow';
import {convertToItemRow, convertToRequestRow, type ReviewRow} from '../reviewRows';

interface ReviewRowSheetProps {
  storeId: string;
  row: ReviewRow;
  onChange: (row: ReviewRow) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function ReviewRowSheet({
  storeId,
  row,
  onChange,
  onRemove,
  onClose,
}: ReviewRowSheetProps): React.JSX.Element {
  const {t} = useTranslation('shoppingLists');
  const [isPickingItem, setIsPickingItem] = useState(false);
  const isRequest = row.line.storeItemId === undefined;

  function replaceRow(newRow: ReviewRow): void {
    onChange(newRow);
    onClose();
  }

  return (
    <LineSheet
      line={row.line}
      units={isRequest ? UNITS : undefined}
      onSave={line => onChange({...row, line, isAssumed: false})}
      onRemove={onRemove}
      onClose={onClose}>
      <MenuRow icon="magnify" label={t('review.pickItem')} onPress={() => setIsPickingItem(true)} />
      {!isRequest && (
        <MenuRow
          icon="basket-plus-outline"
          label={t('review.requestAsWritten')}
          description={row.text}
          onPress={() => replaceRow(convertToRequestRow(row))}
        />
      )}
      {isPickingItem && (
        <ItemPickerSheet
          storeId={storeId}
          onPick={item => replaceRow(convertToItemRow(row, item))}
          onClose={() => setIsPickingItem(false)}
        />
      )}
    </LineSheet>
  );
}
