import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {usePalette} from '../../../context/colorSchemeContext';

const SEMICIRCLE_COUNT = 13;
const LOGO_YELLOW = '#FBBF24';

/** The scalloped edge of the awning in the logo. */
export function HeaderEdge(): React.JSX.Element {
  const {primary} = usePalette();
  return (
    <View aria-hidden className="-mt-px w-full" style={{aspectRatio: 2 * SEMICIRCLE_COUNT}}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${2 * SEMICIRCLE_COUNT} 1`}>
        {Array.from({length: SEMICIRCLE_COUNT}, (_, index) => (
          <Circle
            key={index}
            cx={2 * index + 1}
            cy={0}
            r={1}
            fill={index % 2 === 0 ? primary : LOGO_YELLOW}
          />
        ))}
      </Svg>
    </View>
  );
}
