import {View} from 'react-native';
import type {ChoiceProps, ChoiceValue} from './choice';
import {Icon} from './Icon';
import {MenuRow} from './MenuRow';
import {Sheet} from './Sheet';

export function OptionSheet<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & {onClose: () => void}): React.JSX.Element {
  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    onClose();
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label} className="gap-1">
        {options.map(option => (
          <MenuRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            icon={option.icon}
            onPress={() => selectValue(option.value)}
            trailing={
              option.value === value ? (
                <Icon name="radiobox-marked" tone="accent" />
              ) : (
                <Icon name="radiobox-blank" tone="muted" />
              )
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
