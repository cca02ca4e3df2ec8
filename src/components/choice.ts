import type {IconName} from './Icon';

export type ChoiceValue = string | number | null;

export interface ChoiceOption<Value extends ChoiceValue> {
  value: Value;
  label: string;
  icon?: IconName;
}

/** The props of every single-choice control. */
export interface ChoiceProps<Value extends ChoiceValue> {
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}
