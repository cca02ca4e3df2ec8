import type {StoreCategory} from '@gallihaat/models/categories';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChipGroup} from '../../components/ChipGroup';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {useCurrentUser} from '../../context/currentUserContext';
import {useStoreCategoryOptions} from '../../hooks/useStoreCategoryOptions';
import {NearbyStoreList} from './components/NearbyStoreList';
import {RadiusSelector} from './components/RadiusSelector';
import {SearchResults} from './components/SearchResults';
import {useSearchRadius} from './useSearchRadius';

export function HomeScreen(): React.JSX.Element {
  const {t} = useTranslation(['home', 'common', 'location']);
  const navigation = useNavigation();
  const {lat, lng, locality} = useCurrentUser();
  const {radiusKm} = useSearchRadius();
  const categoryOptions = useStoreCategoryOptions();
  const [category, setCategory] = useState<StoreCategory | null>(null);
  const [query, setQuery] = useState('');

  function changeQuery(newQuery: string): void {
    setQuery(newQuery);
    setCategory(null);
  }

  return (
    <Screen
      title={locality || t('location:currentLocation')}
      subtitle={t('subtitle')}
      actions={[
        {
          icon: 'map-marker-radius-outline',
          label: t('changeLocation'),
          onPress: () => navigation.navigate('EditProfile'),
        },
      ]}>
      <View className="flex-row gap-2 px-4 pb-1 pt-3">
        <View className="flex-1">
          <SearchField label={t('search.label')} onQueryChange={changeQuery} />
        </View>
        <RadiusSelector />
      </View>
      {query === '' ? (
        <>
          <ChipGroup
            isScrollable
            label={t('category')}
            options={[{value: null, label: t('common:all')}, ...categoryOptions]}
            value={category}
            onChange={setCategory}
          />
          <NearbyStoreList filter={{lat, lng, radiusKm, category: category ?? undefined}} />
        </>
      ) : (
        <SearchResults key={query} lat={lat} lng={lng} radiusKm={radiusKm} query={query} />
      )}
    </Screen>
  );
}
