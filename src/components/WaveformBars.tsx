/** Draws audio levels as rounded bars with Skia. */
import { Canvas, Path } from '@shopify/react-native-skia';
import type { ColorToken } from '../theme/palette';
import { usePalette } from '../theme/ThemeProvider';

const BAR_WIDTH = 3;
const BAR_PITCH = 5;

export function countBars(width: number): number {
  return Math.floor(width / BAR_PITCH);
}

interface WaveformBarsProps {
  /** One height from 0 to 1 for each of `countBars(width)` bars. */
  levels: readonly number[];
  width: number;
  height: number;
  /** The bars in this index range take `activeColor`. The end is exclusive. */
  activeRange: [start: number, end: number];
  activeColor: ColorToken;
}

export function WaveformBars({
  levels,
  width,
  height,
  activeRange,
  activeColor,
}: WaveformBarsProps): React.JSX.Element | null {
  const palette = usePalette();
  if (levels.length === 0) {
    return null;
  }
  const [start, end] = activeRange;
  const bars = levels.map((level, index) => {
    const barHeight = Math.max(0.1, level * (height - BAR_WIDTH));
    const x = ((index + 0.5) * width) / levels.length;
    return `M${x.toFixed(1)} ${((height - barHeight) / 2).toFixed(1)}v${barHeight.toFixed(1)}`;
  });
  const layers = [
    {
      color: palette.muted,
      path: [...bars.slice(0, start), ...bars.slice(end)].join(''),
    },
    { color: palette[activeColor], path: bars.slice(start, end).join('') },
  ];
  return (
    <Canvas style={{ width, height }}>
      {layers.map(
        (layer, index) =>
          layer.path !== '' && (
            <Path
              key={index}
              {...layer}
              style="stroke"
              strokeWidth={BAR_WIDTH}
              strokeCap="round"
            />
          ),
      )}
    </Canvas>
  );
}
