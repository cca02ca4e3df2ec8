import {View} from 'react-native';
import {AppText} from './AppText';

const MAX_DISPLAYED_COUNT = 99;

export function CountBadge({count}: {count: number}): React.JSX.Element | null {
  if (count === 0) {
    return null;
  }
  return (
    <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-primary px-1.5">
      <AppText variant="caption" tone="on-primary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}
