import { View } from 'react-native';
import { useStore } from 'zustand';
import { SECOND_MS } from '../common/units';
import { useServices } from '../hooks/useServices';
import { formatApproximateDuration } from '../i18n/format';
import { getText } from '../i18n/text';
import type { Note } from '../notes/types';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

interface TranscriptionProgressProps {
  note: Note;
}

export function TranscriptionProgress({
  note,
}: TranscriptionProgressProps): React.JSX.Element {
  const { activeNoteId, estimatedRemainingMs } = useStore(
    useServices().transcriptionQueue.state,
  );

  function describeProgress(): string {
    if (activeNoteId !== note.id) {
      return getText('transcription.queued');
    }
    return estimatedRemainingMs === null
      ? getText('transcription.starting')
      : getText('transcription.remaining', {
          time: formatApproximateDuration(estimatedRemainingMs),
        });
  }

  return (
    <View className="gap-2">
      <AppText variant="detail" color="muted">
        {describeProgress()}
      </AppText>
      <ProgressBar
        label={getText('note.status.transcribing')}
        fraction={
          note.transcribedMs / Math.max(1, note.durationSec * SECOND_MS)
        }
      />
    </View>
  );
}
