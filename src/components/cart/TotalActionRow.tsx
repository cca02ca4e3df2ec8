import {formatMoney} from '@gallihaat/models/money';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {countRequestLines, type CartLine} from '../../features/cartLines';
import {AppButton, type AppButtonProps} from '../AppButton';
import {AppText, MAX_CONTROL_FONT_SCALE} from '../AppText';

interface TotalActionRowProps {
  lines: CartLine[];
  totalMinor: number;
  isEstimate: boolean;
  action: AppButtonProps;
}

/** The total on the left and the next step on the right. */
export function TotalActionRow({
  lines,
  totalMinor,
  isEstimate,
  action,
}: TotalActionRowProps): React.JSX.Element {
  const {t} = useTranslation('checkout');
  const requestLineCount = countRequestLines(lines);
  const totalLabel = t(isEstimate ? 'bill.estimate' : 'bill.total');

  return (
    <View className="flex-row flex-wrap items-center gap-x-4">
      {lines.length > 0 && requestLineCount === lines.length ? (
        <AppText
          variant="strong"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="max-w-[45%]">
          {t('price.pending')}
        </AppText>
      ) : (
        <View className="min-w-24">
          <AppText variant="label" tone="muted" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {requestLineCount > 0 ? t('bill.partialTotal') : totalLabel}
          </AppText>
          <AppText variant="title" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} className="-mt-1">
            {formatMoney(totalMinor)}
          </AppText>
        </View>
      )}
      <AppButton {...action} className="min-w-32 flex-1" />
    </View>
  );
}
