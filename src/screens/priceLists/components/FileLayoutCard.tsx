import type {FileLayout} from '@gallihaat/models/priceList';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {MenuRow} from '../../../components/MenuRow';
import {OptionSheet} from '../../../components/OptionSheet';
import {useIsOnline} from '../../../context/networkStatusContext';
import {getColumnName} from '../columnLabels';

const COLUMN_ROLES = ['name', 'price', 'unit'] as const;

interface FileLayoutCardProps {
  fileName: string;
  layout?: FileLayout;
  onPickFile: () => void;
  onSelectSheet: (sheetIndex: number) => void;
  onEditColumns: () => void;
}

export function FileLayoutCard({
  fileName,
  layout,
  onPickFile,
  onSelectSheet,
  onEditColumns,
}: FileLayoutCardProps): React.JSX.Element {
  const {t} = useTranslation('priceLists');
  const isOffline = !useIsOnline();
  const [isSheetListOpen, setIsSheetListOpen] = useState(false);
  const sheetNames = layout?.sheetNames ?? [];
  const mappingDescriptions = COLUMN_ROLES.flatMap(role => {
    const columnIndex = layout?.columnMapping[role];
    return layout && typeof columnIndex === 'number'
      ? `${t(`columns.${role}`)}: ${getColumnName(layout, columnIndex)}`
      : [];
  });

  return (
    <Card className="gap-2 p-3">
      <MenuRow
        icon="file-table-outline"
        label={fileName}
        description={t('file.change')}
        isDisabled={isOffline}
        onPress={onPickFile}
      />
      {layout && sheetNames.length > 1 && (
        <MenuRow
          icon="layers-outline"
          label={t('sheets.current', {name: sheetNames[layout.sheetIndex]})}
          description={t('sheets.hint', {sheetCount: sheetNames.length})}
          isDisabled={isOffline}
          onPress={() => setIsSheetListOpen(true)}
        />
      )}
      {layout && (
        <MenuRow
          icon="view-column-outline"
          label={t('columns.title')}
          description={mappingDescriptions.join('\n')}
          isDisabled={isOffline}
          onPress={onEditColumns}
        />
      )}
      {isSheetListOpen && (
        <OptionSheet
          label={t('sheets.choose')}
          options={sheetNames.map((label, value) => ({label, value}))}
          value={layout?.sheetIndex}
          onChange={onSelectSheet}
          onClose={() => setIsSheetListOpen(false)}
        />
      )}
    </Card>
  );
}
