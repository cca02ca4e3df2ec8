import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import type {CatalogSearch} from '../useCatalogSearch';

export function CatalogEmptyState({search}: {search: CatalogSearch}): React.JSX.Element {
  const {t} = useTranslation('catalog');
  const navigation = useNavigation();

  if (search.filter !== 'all') {
    return (
      <EmptyState
        icon="filter-outline"
        message={t('empty.filtered')}
        action={{label: t('empty.clearFilter'), onPress: () => search.setFilter('all')}}
      />
    );
  }
  if (search.query) {
    return <EmptyState icon="magnify" message={t('noMatch', {query: search.query})} />;
  }
  return (
    <EmptyState
      icon="package-variant"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('empty.action'),
        icon: 'playlist-plus',
        onPress: () => navigation.navigate('AddFromGlobal'),
      }}
    />
  );
}
