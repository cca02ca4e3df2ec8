import {Pressable, View} from 'react-native';
import {AppText, MAX_CONTROL_FONT_SCALE} from './AppText';
import type {ChoiceProps, ChoiceValue} from './choice';
import {Icon} from './Icon';

export function SegmentedControl<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): React.JSX.Element {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-control border border-border bg-surface-raised">
      {options.map(option => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'on-primary' : 'foreground';
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-12 flex-1 flex-row items-center justify-center gap-1.5 rounded-control px-2 py-1 active:opacity-70 ${isSelected ? 'bg-primary' : ''}`}>
            {option.icon && <Icon name={option.icon} size={18} tone={tone} />}
            <AppText
              variant="strong"
              tone={tone}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              className="shrink text-center">
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
