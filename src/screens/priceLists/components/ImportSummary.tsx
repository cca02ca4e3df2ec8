import type {ImportResult} from '@gallihaat/models/priceList';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {FooterBar} from '../../../components/FooterBar';
import {HeaderCard} from '../../../components/HeaderCard';
import {IconTile} from '../../../components/IconTile';
import {SectionTitle} from '../../../components/SectionTitle';
import {ImportRowList} from './ImportRowList';

interface ImportSummaryProps {
  result: ImportResult;
  onImportOtherSheet?: () => void;
}

export function ImportSummary({result, onImportOtherSheet}: ImportSummaryProps): React.JSX.Element {
  const {t} = useTranslation('priceLists');
  const navigation = useNavigation();
  const {createdCount, updatedCount, skippedRows} = result;
  const totals = [
    {label: t('summary.created'), count: createdCount},
    {label: t('summary.updated'), count: updatedCount},
    {label: t('summary.skipped'), count: skippedRows.length},
  ];

  return (
    <>
      <ImportRowList rows={skippedRows}>
        <HeaderCard title={t('summary.title')} leading={<IconTile icon="check" tone="success" />}>
          {totals.map(({label, count}) => (
            <View key={label} accessible className="flex-row items-center gap-3">
              <AppText className="flex-1">{label}</AppText>
              <AppText variant="title">{count}</AppText>
            </View>
          ))}
        </HeaderCard>
        {skippedRows.length > 0 && (
          <View>
            <SectionTitle title={t('summary.skipped')} />
            <AppText variant="secondary" tone="muted">
              {t('summary.skippedHint')}
            </AppText>
          </View>
        )}
      </ImportRowList>
      <FooterBar>
        {onImportOtherSheet && (
          <AppButton
            requiresNetwork
            variant="secondary"
            label={t('summary.otherSheet')}
            onPress={onImportOtherSheet}
          />
        )}
        <AppButton
          label={t('summary.openCatalog')}
          onPress={() => navigation.navigate('Tabs', {screen: 'Catalog'}, {pop: true})}
        />
      </FooterBar>
    </>
  );
}
