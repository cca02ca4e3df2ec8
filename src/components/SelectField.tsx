import {useState} from 'react';
import type {ChoiceProps, ChoiceValue} from './choice';
import type {FieldFrameProps} from './FieldFrame';
import {OptionSheet} from './OptionSheet';
import {PickerField} from './PickerField';

export function SelectField<Value extends ChoiceValue>({
  options,
  value,
  onChange,
  ...frameProps
}: ChoiceProps<Value> & FieldFrameProps): React.JSX.Element {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  return (
    <>
      <PickerField
        {...frameProps}
        valueLabel={selectedOption?.label}
        icon={selectedOption?.icon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          label={frameProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
