import {ScrollView, View} from 'react-native';
import {Chip} from './Chip';
import type {ChoiceProps, ChoiceValue} from './choice';

interface ChipGroupProps<Value extends ChoiceValue> extends ChoiceProps<Value> {
  /** One row that scrolls sideways inside the screen gutter, in place of wrapping rows. */
  isScrollable?: boolean;
}

export function ChipGroup<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
  isScrollable = false,
}: ChipGroupProps<Value>): React.JSX.Element {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-x-2 ${isScrollable ? 'px-4' : 'flex-wrap'}`}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!isScrollable) {
    return chips;
  }
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled">
        {chips}
      </ScrollView>
    </View>
  );
}
