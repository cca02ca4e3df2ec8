import {optionalAmountFieldSchema} from '@gallihaat/models/money';
import {describeIssue} from '@gallihaat/models/validation';
import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {AppTextInput} from '../../../components/AppTextInput';
import {Card} from '../../../components/Card';
import {FieldError} from '../../../components/FieldError';
import type {FocusOrder} from '../useFocusOrder';
import type {PriceEntry} from '../usePriceEntries';

const CURRENCY_SIGN = '₹';

// At the default text size. All grow with the text, which wraps the controls under the name.
const INPUT_WIDTH = 92;
const WIDE_INPUT_WIDTH = 120;
const MIN_NAME_WIDTH = 100;

const INPUT_CHARACTER_COUNT = 6;

export interface PriceEntryProps<Entry extends PriceEntry> {
  isValidated: boolean;
  /** Locks the row, because an edit made during the request would not be part of it. */
  isSaving: boolean;
  focusOrder: FocusOrder;
  onChange: (entry: Entry) => void;
}

interface PriceEntryCardProps<Entry extends PriceEntry>
  extends PriceEntryProps<Entry>, PropsWithChildren {
  entry: Entry;
  placeholder?: string;
  trailing: ReactNode;
}

/** A row with a price input. `children` go under the name. */
export function PriceEntryCard<Entry extends PriceEntry>({
  entry,
  placeholder = '',
  trailing,
  isValidated,
  isSaving,
  focusOrder,
  onChange,
  children,
}: PriceEntryCardProps<Entry>): React.JSX.Element {
  const {t} = useTranslation(['catalog', 'validation']);
  const {fontScale} = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const issue = isValidated
    ? optionalAmountFieldSchema.safeParse(entry.priceText).error?.issues[0]
    : undefined;
  const isLongPrice = (entry.priceText || placeholder).length > INPUT_CHARACTER_COUNT;
  const borderClass = isFocused || entry.priceText ? 'border-accent' : 'border-muted';

  return (
    <Card className="px-3 py-2">
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="flex-1" style={{minWidth: MIN_NAME_WIDTH * fontScale}}>
          <AppText variant="strong" numberOfLines={3}>
            {entry.name}
          </AppText>
          {children}
        </View>
        <View className="max-w-full flex-row items-center gap-2">
          <View
            className={`min-h-12 shrink flex-row items-center gap-1 rounded-control border px-2 ${issue ? 'border-danger' : borderClass} ${entry.priceText ? 'bg-accent/10' : 'bg-surface'}`}
            style={{width: (isLongPrice ? WIDE_INPUT_WIDTH : INPUT_WIDTH) * fontScale}}>
            <AppText variant="strong">{CURRENCY_SIGN}</AppText>
            <AppTextInput
              ref={input => focusOrder.registerInput(entry.id, input)}
              aria-label={t('priceOf', {name: entry.name})}
              value={entry.priceText}
              placeholder={placeholder}
              readOnly={isSaving}
              onChangeText={priceText => onChange({...entry, priceText})}
              keyboardType="decimal-pad"
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => focusOrder.focusNextInput(entry.id)}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              className="self-stretch"
            />
          </View>
          {trailing}
        </View>
      </View>
      {issue && <FieldError message={t(`validation:${describeIssue(issue).key}`)} />}
    </Card>
  );
}
