import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import licences from '../../assets/licences.json';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {RowCard} from '../../components/RowCard';
import {Screen} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import {Sheet} from '../../components/Sheet';

function Credits(): React.JSX.Element {
  const {t} = useTranslation('account');
  return (
    <View className="gap-3">
      <Card>
        <AppText>{t('licences.localities')}</AppText>
        <AppText>{t('licences.font')}</AppText>
        <AppText>{t('licences.icons')}</AppText>
      </Card>
      <SectionTitle title={t('licences.libraries')} />
    </View>
  );
}

export function LicencesScreen(): React.JSX.Element {
  const {t} = useTranslation('account');
  const [selectedLibrary, setSelectedLibrary] = useState<(typeof licences)[number] | null>(null);

  return (
    <Screen title={t('licences.title')}>
      <FlatList
        data={licences}
        keyExtractor={library => library.name}
        contentContainerClassName="gap-3 p-4"
        ListHeaderComponent={Credits}
        renderItem={({item}) => (
          <RowCard
            title={item.name}
            subtitle={item.licence}
            onPress={item.text ? () => setSelectedLibrary(item) : undefined}
          />
        )}
      />
      {selectedLibrary && (
        <Sheet title={selectedLibrary.name} onClose={() => setSelectedLibrary(null)}>
          <AppText variant="secondary">{selectedLibrary.text}</AppText>
        </Sheet>
      )}
    </Screen>
  );
}
