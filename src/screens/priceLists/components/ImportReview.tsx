import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AlertBanner} from '../../../components/AlertBanner';
import {AppButton} from '../../../components/AppButton';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {FooterBar} from '../../../components/FooterBar';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {isRefusal} from '../../../services/requestFailure';
import type {PriceListImport} from '../usePriceListImport';
import {ColumnMappingSheet} from './ColumnMappingSheet';
import {FileLayoutCard} from './FileLayoutCard';
import {ImportRowList} from './ImportRowList';

type RowFilter = 'rows' | 'skippedRows';

export function ImportReview({
  fileName,
  layout,
  preview,
  previewError,
  importError,
  pickFile,
  reloadPreview,
  startImport,
}: PriceListImport & {fileName: string}): React.JSX.Element {
  const {t} = useTranslation(['priceLists', 'common']);
  const rowCount = preview?.rows.length ?? 0;
  const [filter, setFilter] = useState<RowFilter>(rowCount > 0 ? 'rows' : 'skippedRows');
  const [isMappingOpen, setIsMappingOpen] = useState(false);
  const openMapping = (): void => setIsMappingOpen(true);
  const conflictCount =
    preview?.skippedRows.filter(row => row.reason === 'conflicting_price').length ?? 0;

  function getMainAction(): {label: string; onPress: () => void} {
    if (rowCount > 0) {
      return {label: t('review.submit', {count: rowCount}), onPress: startImport};
    }
    if (layout) {
      return {label: t('columns.choose'), onPress: openMapping};
    }
    return isRefusal(previewError)
      ? {label: t('file.pickAnother'), onPress: pickFile}
      : {label: t('common:retry'), onPress: reloadPreview};
  }

  return (
    <>
      <ImportRowList rows={preview?.[filter] ?? []}>
        <FileLayoutCard
          fileName={fileName}
          layout={layout}
          onPickFile={pickFile}
          onSelectSheet={sheetIndex => reloadPreview({sheetIndex})}
          onEditColumns={openMapping}
        />
        <ErrorBanner error={previewError} />
        {preview && rowCount === 0 && <AlertBanner tone="warning" message={t('review.noRows')} />}
        {rowCount > 0 && typeof layout?.columnMapping.unit !== 'number' && (
          <AlertBanner tone="accent" message={t('review.noUnitColumn')} />
        )}
        {conflictCount > 0 && (
          <AlertBanner tone="warning" message={t('review.conflicts', {count: conflictCount})} />
        )}
        {preview && preview.skippedRows.length > 0 && (
          <SegmentedControl
            label={t('review.filter')}
            options={[
              {value: 'rows', label: t('review.ready', {rowCount})},
              {
                value: 'skippedRows',
                label: t('review.skipped', {rowCount: preview.skippedRows.length}),
              },
            ]}
            value={filter}
            onChange={setFilter}
          />
        )}
      </ImportRowList>
      <FooterBar>
        <ErrorBanner error={importError} />
        <AppButton requiresNetwork {...getMainAction()} />
      </FooterBar>
      {isMappingOpen && layout && (
        <ColumnMappingSheet
          layout={layout}
          onApply={columnMapping => reloadPreview({sheetIndex: layout.sheetIndex, columnMapping})}
          onClose={() => setIsMappingOpen(false)}
        />
      )}
    </>
  );
}
