import createQrCode from 'qrcode-generator';
import {useMemo} from 'react';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';

// The QR standard requires a light margin of four modules.
const QUIET_ZONE_MODULES = 4;

function buildQrPath(text: string): {path: string; sideLength: number} {
  const qrCode = createQrCode(0, 'M');
  qrCode.addData(text);
  qrCode.make();
  const moduleCount = qrCode.getModuleCount();
  let path = '';
  for (let row = 0; row < moduleCount; row++) {
    for (let column = 0; column < moduleCount; column++) {
      if (qrCode.isDark(row, column)) {
        path += `M${column + QUIET_ZONE_MODULES} ${row + QUIET_ZONE_MODULES}h1v1h-1z`;
      }
    }
  }
  return {path, sideLength: moduleCount + 2 * QUIET_ZONE_MODULES};
}

interface QrCodeProps {
  /** ASCII only. */
  text: string;
  label: string;
  size: number;
}

/** Black on white in both themes, because many scanners cannot read an inverted code. */
export function QrCode({text, label, size}: QrCodeProps): React.JSX.Element {
  const {path, sideLength} = useMemo(() => buildQrPath(text), [text]);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${sideLength} ${sideLength}`}>
        <Rect width={sideLength} height={sideLength} fill="white" />
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}
