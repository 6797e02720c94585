/** The note's waveform as a slider, with its marks. It seeks on release. */
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { SECOND_MS } from '../../../common/units';
import { AppText } from '../../../components/AppText';
import { TEXT_STYLES } from '../../../components/text-styles';
import { showError } from '../../../components/toast-store';
import { countBars, WaveformBars } from '../../../components/WaveformBars';
import { useMarks } from '../../../hooks/useNoteQueries';
import { useServices } from '../../../hooks/useServices';
import { formatClockTime } from '../../../i18n/format';
import { getText } from '../../../i18n/text';
import type { Note } from '../../../notes/types';

export const SKIP_MS = 10 * SECOND_MS;
const WAVEFORM_HEIGHT = 32;

// Touch coordinates are relative to the touched view, so children take none.
const styles = StyleSheet.create({ track: { pointerEvents: 'box-only' } });

interface ScrubberProps {
  note: Note;
  positionMs: number;
  onSeek(positionMs: number): Promise<void>;
}

export function Scrubber({
  note,
  positionMs,
  onSeek,
}: ScrubberProps): React.JSX.Element {
  const { waveforms } = useServices();
  const marks = useMarks(note.id);
  const { data: waveform = [] } = useQuery({
    queryKey: ['waveform', note.audioPath],
    queryFn: () => waveforms.getWaveform(note),
    placeholderData: previousWaveform => previousWaveform,
  });
  const [width, setWidth] = useState(0);
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const durationMs = Math.max(1, note.durationSec * SECOND_MS);
  const shownMs = draggedMs ?? positionMs;
  const barCount = countBars(width);
  const levels = Array.from(
    { length: barCount },
    (_, index) =>
      waveform[Math.floor((index * waveform.length) / barCount)] ?? 0,
  );

  function getTouchedMs(event: GestureResponderEvent): number {
    return (
      Math.max(0, Math.min(1, event.nativeEvent.locationX / width)) * durationMs
    );
  }

  function handleGrant(event: GestureResponderEvent): boolean {
    setDraggedMs(getTouchedMs(event));
    // Keeps native gestures, such as swipe-back, from taking over the drag.
    return true;
  }

  async function handleRelease(event: GestureResponderEvent): Promise<void> {
    await onSeek(getTouchedMs(event)).catch(showError);
    setDraggedMs(null);
  }

  function renderTime(timeMs: number): React.JSX.Element {
    return (
      <AppText
        variant="caption"
        color="muted"
        maxFontSizeMultiplier={1.3}
        style={TEXT_STYLES.tabularDigits}
      >
        {formatClockTime(timeMs)}
      </AppText>
    );
  }

  return (
    <View>
      <View
        accessible
        tabIndex={0}
        accessibilityRole="adjustable"
        aria-label={getText('player.position')}
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationMs / SECOND_MS)}
        aria-valuenow={Math.floor(shownMs / SECOND_MS)}
        aria-valuetext={formatClockTime(shownMs)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={event =>
          onSeek(
            positionMs +
              (event.nativeEvent.actionName === 'increment'
                ? SKIP_MS
                : -SKIP_MS),
          ).catch(showError)
        }
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleGrant}
        onResponderMove={event => setDraggedMs(getTouchedMs(event))}
        onResponderRelease={handleRelease}
        onResponderTerminate={() => setDraggedMs(null)}
        className="h-12 justify-center"
        style={styles.track}
      >
        <WaveformBars
          levels={levels}
          width={width}
          height={WAVEFORM_HEIGHT}
          activeRange={[0, Math.round((barCount * shownMs) / durationMs)]}
          activeColor="blue"
        />
        {marks.map(markMs => (
          <View
            key={markMs}
            testID="scrubber-mark"
            className="absolute top-1 h-10 w-0.5 rounded-full bg-orange"
            style={{ left: (width * markMs) / durationMs }}
          />
        ))}
      </View>
      <View className="-mt-1 flex-row justify-between">
        {renderTime(shownMs)}
        {renderTime(durationMs)}
      </View>
    </View>
  );
}
