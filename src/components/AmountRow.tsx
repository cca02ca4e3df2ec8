import {formatMoney} from '@gallihaat/models/money';
import {View} from 'react-native';
import type {Tone} from '../utils/theme';
import {AppText} from './AppText';

interface AmountRowProps {
  label: string;
  amountMinor: number;
  tone?: Tone;
  isEmphasized?: boolean;
}

export function AmountRow({
  label,
  amountMinor,
  tone,
  isEmphasized = false,
}: AmountRowProps): React.JSX.Element {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${formatMoney(amountMinor)}`}
      className="flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText variant={isEmphasized ? 'heading' : 'body'} tone={tone}>
        {label}
      </AppText>
      <AppText variant={isEmphasized ? 'title' : 'strong'} tone={tone}>
        {formatMoney(amountMinor)}
      </AppText>
    </View>
  );
}
