import {formatMoney} from '@gallihaat/models/money';
import type {ImportRow, SkippedRow} from '@gallihaat/models/priceList';
import {memo, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {StatusBadge} from '../../../components/StatusBadge';
import {useFormatters} from '../../../hooks/useFormatters';

function PriceChangeBadge({row}: {row: ImportRow}): React.JSX.Element {
  const {t} = useTranslation('priceLists');
  if (row.currentPriceMinor === null) {
    return <StatusBadge tone="success" label={t('row.new')} />;
  }
  if (row.currentPriceMinor === row.priceMinor) {
    return <StatusBadge tone="foreground" label={t('row.unchanged')} />;
  }
  const label = t('row.previousPrice', {price: formatMoney(row.currentPriceMinor)});
  return <StatusBadge tone="warning" label={label} />;
}

const ReadyRowCard = memo(function ReadyRowView({row}: {row: ImportRow}): React.JSX.Element {
  const {formatUnitPrice} = useFormatters();
  return (
    <Card className="px-3 py-2">
      <AppText variant="strong">{row.name}</AppText>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="heading">{formatUnitPrice(row.priceMinor, row.unit)}</AppText>
        <PriceChangeBadge row={row} />
      </View>
    </Card>
  );
});

const SkippedRowCard = memo(function SkippedRowView({row}: {row: SkippedRow}): React.JSX.Element {
  const {t} = useTranslation('priceLists');
  const {rowNumber, name, reason, value, firstRow} = row;
  return (
    <Card className="px-3 py-2">
      <AppText variant="strong" numberOfLines={2}>
        {[t('row.number', {rowNumber}), name].filter(Boolean).join(' · ')}
      </AppText>
      <AppText variant="secondary" tone="warning">
        {t(`reasons.${reason}`, {
          value,
          firstRowNumber: firstRow?.rowNumber,
          firstPrice: firstRow && formatMoney(firstRow.priceMinor),
        })}
      </AppText>
    </Card>
  );
});

/** `children` scroll above the rows. */
export function ImportRowList({
  rows,
  children,
}: PropsWithChildren<{rows: (ImportRow | SkippedRow)[]}>): React.JSX.Element {
  return (
    <FlatList
      data={rows}
      keyExtractor={row => String(row.rowNumber)}
      renderItem={({item}) =>
        'reason' in item ? <SkippedRowCard row={item} /> : <ReadyRowCard row={item} />
      }
      ListHeaderComponent={<View className="gap-3 pb-1">{children}</View>}
      contentContainerClassName="gap-2 p-4"
      // The rows are not focusable, so a keyboard needs the list itself to scroll it.
      tabIndex={0}
    />
  );
}
