import type {Locality} from '@gallihaat/models/locality';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSearchLocalitiesInfiniteQuery} from '../services/localitiesApi';
import {EmptyState} from './EmptyState';
import {MenuRow} from './MenuRow';
import {PaginatedList} from './PaginatedList';
import {SearchField} from './SearchField';
import {Sheet} from './Sheet';

function describeRegion({name, city, state}: Locality): string {
  return [city, state].filter(region => region !== '' && region !== name).join(', ');
}

interface LocalitySheetProps {
  onSelect: (locality: Locality) => void;
  onClose: () => void;
}

export function LocalitySheet({onSelect, onClose}: LocalitySheetProps): React.JSX.Element {
  const {t} = useTranslation('location');
  const [query, setQuery] = useState('');
  const localitiesQuery = useSearchLocalitiesInfiniteQuery({query});

  function selectLocality(locality: Locality): void {
    onSelect(locality);
    onClose();
  }

  return (
    <Sheet hasList title={t('search.title')} onClose={onClose}>
      <View className="px-4">
        <SearchField autoFocus label={t('search.label')} onQueryChange={setQuery} />
      </View>
      <PaginatedList
        query={localitiesQuery}
        keyExtractor={({name, lat, lng}) => `${name}:${lat}:${lng}`}
        renderItem={({item}) => (
          <MenuRow
            icon="map-marker-outline"
            label={item.name}
            description={describeRegion(item)}
            onPress={() => selectLocality(item)}
          />
        )}
        emptyState={<EmptyState icon="map-search-outline" message={t('search.empty')} />}
      />
    </Sheet>
  );
}
