import {View} from 'react-native';
import {TINT_CLASSES, type StatusTone} from '../utils/theme';
import {Icon, type IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: StatusTone;
}

export function IconTile({icon, tone = 'accent'}: IconTileProps): React.JSX.Element {
  return (
    <View className={`h-10 w-10 items-center justify-center rounded-tile ${TINT_CLASSES[tone]}`}>
      <Icon name={icon} tone={tone} />
    </View>
  );
}
