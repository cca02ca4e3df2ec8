import {calculateSubtotal} from '@gallihaat/models/orderTotals';
import type {EntryMatch} from '@gallihaat/models/shoppingList/matches';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {AppText} from '../../../components/AppText';
import {TotalActionRow} from '../../../components/cart/TotalActionRow';
import {FooterBar} from '../../../components/FooterBar';
import {countRequestLines, type CartLine} from '../../../features/cartLines';
import {getLineAmounts} from '../../../utils/quotedLines';
import {buildReviewRow, type ReviewRow} from '../reviewRows';
import {ReviewRowCard} from './ReviewRowCard';
import {ReviewRowSheet} from './ReviewRowSheet';

interface ListReviewProps {
  storeId: string;
  matches: EntryMatch[];
  onConfirm: (lines: CartLine[]) => void;
}

export function ListReview({storeId, matches, onConfirm}: ListReviewProps): React.JSX.Element {
  const {t} = useTranslation(['shoppingLists', 'checkout']);
  const [rows, setRows] = useState(() => matches.map(buildReviewRow));
  const [editedRow, setEditedRow] = useState<ReviewRow | null>(null);
  const lines = rows.map(row => row.line);
  const foundCount = lines.length - countRequestLines(lines);

  return (
    <>
      <FlatList
        data={rows}
        contentContainerClassName="gap-3 p-4"
        keyExtractor={row => String(row.entryIndex)}
        renderItem={({item: row}) => <ReviewRowCard row={row} onPress={setEditedRow} />}
        ListHeaderComponent={
          <AppText>{t('review.summary', {foundCount, entryCount: lines.length})}</AppText>
        }
      />
      <FooterBar>
        <TotalActionRow
          lines={lines}
          totalMinor={calculateSubtotal(lines.map(line => getLineAmounts({line})))}
          isEstimate
          action={{
            label: t('checkout:addLines', {lineCount: lines.length}),
            isDisabled: lines.length === 0,
            onPress: () => onConfirm(lines),
          }}
        />
      </FooterBar>
      {editedRow && (
        <ReviewRowSheet
          storeId={storeId}
          row={editedRow}
          onChange={newRow => setRows(rows.map(row => (row === editedRow ? newRow : row)))}
          onRemove={() => setRows(rows.filter(row => row !== editedRow))}
          onClose={() => setEditedRow(null)}
        />
      )}
    </>
  );
}
