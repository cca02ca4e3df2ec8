import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {ImportInstructions} from './components/ImportInstructions';
import {ImportProgress} from './components/ImportProgress';
import {ImportReview} from './components/ImportReview';
import {ImportSummary} from './components/ImportSummary';
import {usePriceListImport} from './usePriceListImport';

function CurrentStep(): React.JSX.Element {
  const priceListImport = usePriceListImport();
  const {fileName, result, isPreviewing, isImporting, uploadedFraction} = priceListImport;

  if (fileName === undefined) {
    return <ImportInstructions onPickFile={priceListImport.pickFile} />;
  }
  if (isPreviewing || isImporting) {
    return (
      <ImportProgress
        fileName={fileName}
        uploadedFraction={uploadedFraction}
        isImporting={isImporting}
      />
    );
  }
  if (result) {
    const hasOtherSheets = (priceListImport.layout?.sheetNames.length ?? 0) > 1;
    return (
      <ImportSummary
        result={result}
        onImportOtherSheet={hasOtherSheets ? priceListImport.reloadPreview : undefined}
      />
    );
  }
  return <ImportReview {...priceListImport} fileName={fileName} />;
}

export function PriceListImportScreen(): React.JSX.Element {
  const {t} = useTranslation('priceLists');
  return (
    <Screen title={t('title')}>
      <CurrentStep />
    </Screen>
  );
}
