import {View} from 'react-native';
import {AppText} from './AppText';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({label, fraction}: ProgressBarProps): React.JSX.Element {
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-1">
      <AppText variant="secondary" tone="muted">{`${label} · ${percent}%`}</AppText>
      <View className="h-2 overflow-hidden rounded-full bg-accent/10">
        <View className="h-2 rounded-full bg-accent" style={{width: `${percent}%`}} />
      </View>
    </View>
  );
}
