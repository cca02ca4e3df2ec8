import {
  columnMappingSchema,
  type ColumnMapping,
  type FileLayout,
} from '@gallihaat/models/priceList';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AlertBanner} from '../../../components/AlertBanner';
import {SelectField} from '../../../components/SelectField';
import {Sheet} from '../../../components/Sheet';
import {formatColumnLabel} from '../columnLabels';

interface ColumnMappingSheetProps {
  layout: FileLayout;
  onApply: (columnMapping: ColumnMapping) => void;
  onClose: () => void;
}

export function ColumnMappingSheet({
  layout,
  onApply,
  onClose,
}: ColumnMappingSheetProps): React.JSX.Element {
  const {t} = useTranslation('priceLists');
  const [draft, setDraft] = useState(layout.columnMapping);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const columnMapping = columnMappingSchema.safeParse(draft).data;
  const options = layout.columns.map(column => ({
    value: column.index,
    label: formatColumnLabel(column),
  }));

  function applyMapping(): void {
    setIsSubmitted(true);
    if (columnMapping) {
      onClose();
      onApply(columnMapping);
    }
  }

  return (
    <Sheet
      title={t('columns.choose')}
      action={{label: t('columns.apply'), requiresNetwork: true, onPress: applyMapping}}
      onClose={onClose}>
      {isSubmitted && !columnMapping && (
        <AlertBanner tone="danger" message={t('columns.invalid')} />
      )}
      <SelectField
        label={t('columns.name')}
        options={options}
        value={draft.name}
        onChange={name => setDraft({...draft, name})}
      />
      <SelectField
        label={t('columns.price')}
        hint={t('columns.priceHint')}
        options={options}
        value={draft.price}
        onChange={price => setDraft({...draft, price})}
      />
      <SelectField
        label={t('columns.unit')}
        options={[{value: null, label: t('columns.noUnit')}, ...options]}
        value={draft.unit ?? null}
        onChange={unit => setDraft({...draft, unit})}
      />
    </Sheet>
  );
}
