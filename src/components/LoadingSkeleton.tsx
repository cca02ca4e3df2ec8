import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from './Card';

const ROW_COUNT = 4;

export function LoadingSkeleton(): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="gap-3">
      {Array.from({length: ROW_COUNT}, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3 p-3">
          <View className="h-14 w-14 rounded-tile bg-surface-raised" />
          <View className="flex-1 gap-3">
            <View className="h-4 w-3/4 rounded-badge bg-surface-raised" />
            <View className="h-3 w-1/2 rounded-badge bg-surface-raised" />
          </View>
        </Card>
      ))}
    </View>
  );
}
