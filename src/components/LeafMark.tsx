import Svg, { Circle, Path } from 'react-native-svg';
import { LEAF_MARK } from '../theme/leaf-mark';

interface LeafMarkProps {
  size: number;
}

export function LeafMark({ size }: LeafMarkProps): React.JSX.Element {
  const radius = LEAF_MARK.size / 2;
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${LEAF_MARK.size} ${LEAF_MARK.size}`}
      aria-hidden
    >
      <Circle
        cx={radius}
        cy={radius}
        r={radius}
        fill={LEAF_MARK.backgroundColor}
      />
      <Path d={LEAF_MARK.leafPath} fill={LEAF_MARK.foregroundColor} />
      <Path
        d={LEAF_MARK.waveformPath}
        stroke={LEAF_MARK.backgroundColor}
        strokeWidth={LEAF_MARK.waveformStrokeWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
