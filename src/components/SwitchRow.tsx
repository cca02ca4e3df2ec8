import {View} from 'react-native';
import {MenuRow, type MenuRowProps} from './MenuRow';

/** The look of a switch. The surrounding Pressable has the role and the 48-point touch target. */
export function SwitchIndicator({isOn}: {isOn: boolean}): React.JSX.Element {
  return (
    <View
      className={`h-7 w-12 justify-center rounded-full px-1 ${isOn ? 'items-end bg-success' : 'items-start bg-muted'}`}>
      <View className="h-5 w-5 rounded-full bg-white" />
    </View>
  );
}

interface SwitchRowProps extends Pick<
  MenuRowProps,
  'label' | 'description' | 'icon' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({value, onChange, ...rowProps}: SwitchRowProps): React.JSX.Element {
  return (
    <MenuRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchIndicator isOn={value} />}
    />
  );
}
