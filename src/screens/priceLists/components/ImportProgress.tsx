import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ProgressBar} from '../../../components/ProgressBar';
import {ScrollContent} from '../../../components/ScrollContent';
import {usePalette} from '../../../context/colorSchemeContext';

interface ImportProgressProps {
  fileName: string;
  uploadedFraction: number;
  isImporting: boolean;
}

export function ImportProgress({
  fileName,
  uploadedFraction,
  isImporting,
}: ImportProgressProps): React.JSX.Element {
  const {t} = useTranslation('priceLists');
  const palette = usePalette();
  return (
    <ScrollContent>
      <Card>
        <AppText variant="heading">{fileName}</AppText>
        <ProgressBar label={t('progress.uploading')} fraction={uploadedFraction} />
        {uploadedFraction >= 1 && (
          <View aria-live="polite" className="flex-row items-center gap-3">
            <ActivityIndicator aria-hidden color={palette.accent} />
            <AppText variant="strong" className="flex-1">
              {isImporting ? t('progress.saving') : t('progress.reading')}
            </AppText>
          </View>
        )}
        <AppText variant="secondary" tone="muted">
          {isImporting ? t('progress.savingHint') : t('progress.readingHint')}
        </AppText>
      </Card>
    </ScrollContent>
  );
}
