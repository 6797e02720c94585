import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { countBars, WaveformBars } from '../../../components/WaveformBars';
import { useServices } from '../../../hooks/useServices';

const HEIGHT = 96;

/** The newest level enters on the right. */
export function LiveWaveform(): React.JSX.Element {
  const { recorder } = useServices();
  const history = useStore(recorder.state, state => state.levels);
  const [width, setWidth] = useState(0);
  const barCount = countBars(width);
  const levels = Array.from(
    { length: barCount },
    (_, index) => history[history.length - barCount + index] ?? 0,
  );

  return (
    <View
      aria-hidden
      testID="live-waveform"
      style={{ height: HEIGHT }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <WaveformBars
        levels={levels}
        width={width}
        height={HEIGHT}
        activeRange={[Math.max(0, barCount - history.length), barCount]}
        activeColor="red"
      />
    </View>
  );
}
