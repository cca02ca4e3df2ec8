import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {EmptyState} from '../../../components/EmptyState';
import {useSearchRadius} from '../useSearchRadius';
import {OpenStoreCard} from './OpenStoreCard';
import {WidenRadiusButton} from './WidenRadiusButton';

export function NoStoresState(): React.JSX.Element {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const {radiusKm, widerRadiusKm} = useSearchRadius();
  const isWidest = widerRadiusKm === undefined;

  return (
    <View className="grow">
      <EmptyState
        icon="store-search-outline"
        message={t(isWidest ? 'emptyAtWidest' : 'empty', {radiusKm})}>
        <WidenRadiusButton />
        {isWidest && (
          <AppButton
            icon="map-marker-radius-outline"
            label={t('tryAnotherArea')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        )}
      </EmptyState>
      <OpenStoreCard />
    </View>
  );
}
