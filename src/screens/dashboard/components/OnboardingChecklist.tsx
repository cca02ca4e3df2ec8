import type {StoreDashboard} from '@gallihaat/models/dashboard';
import type {Store} from '@gallihaat/models/store';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {MenuRow} from '../../../components/MenuRow';
import {ProgressBar} from '../../../components/ProgressBar';
import {StatusBadge} from '../../../components/StatusBadge';

interface OnboardingChecklistProps {
  store: Store;
  dashboard: StoreDashboard;
}

export function OnboardingChecklist({
  store,
  dashboard,
}: OnboardingChecklistProps): React.JSX.Element {
  const {t} = useTranslation('dashboard');
  const navigation = useNavigation();
  const steps = [
    {
      name: 'items',
      icon: 'tag-plus-outline',
      isDone: dashboard.hasItems,
      onPress: () => navigation.navigate('Tabs', {screen: 'Catalog'}),
    },
    {
      name: 'photo',
      icon: 'camera-outline',
      isDone: store.photoUrl !== null,
      onPress: () => navigation.navigate('StoreSettings'),
    },
    {
      name: 'upi',
      icon: 'currency-inr',
      isDone: Boolean(store.upiId),
      onPress: () => navigation.navigate('StoreSettings'),
    },
    {
      name: 'firstOrder',
      icon: 'share-variant-outline',
      isDone: dashboard.hasOrders,
      onPress: () => navigation.navigate('ShareCatalog', {storeId: store.id}),
    },
  ] as const;

  return (
    <Card>
      <View>
        <AppText role="heading" variant="heading">
          {t('checklist.title')}
        </AppText>
        <AppText variant="secondary" tone="muted">
          {t('checklist.message')}
        </AppText>
      </View>
      <ProgressBar
        label={t('checklist.progress')}
        fraction={steps.filter(step => step.isDone).length / steps.length}
      />
      {steps.map(({name, icon, isDone, onPress}) => (
        <MenuRow
          key={name}
          icon={isDone ? 'check' : icon}
          tone={isDone ? 'success' : 'accent'}
          label={t(`checklist.${name}.label`)}
          description={isDone ? undefined : t(`checklist.${name}.hint`)}
          trailing={isDone ? <StatusBadge tone="success" label={t('checklist.done')} /> : undefined}
          onPress={onPress}
        />
      ))}
    </Card>
  );
}
