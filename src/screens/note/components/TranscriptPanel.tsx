import { EmptyState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { useSegments } from '../../../hooks/useNoteQueries';
import { getText } from '../../../i18n/text';
import type { Note } from '../../../notes/types';
import { SegmentList } from './SegmentList';
import { TranscriptionStatus } from './TranscriptionStatus';

interface TranscriptPanelProps {
  note: Note;
  targetIndex: number | undefined;
}

export function TranscriptPanel({
  note,
  targetIndex,
}: TranscriptPanelProps): React.JSX.Element {
  return (
    <>
      <TranscriptionStatus note={note} />
      <QueryView query={useSegments(note.id)}>
        {segments =>
          segments.length === 0 && note.status === 'transcribed' ? (
            <EmptyState
              icon="microphoneOff"
              title={getText('note.noSpeech')}
              hint={getText('note.noSpeech.hint')}
            />
          ) : (
            <SegmentList
              note={note}
              segments={segments}
              targetIndex={targetIndex}
            />
          )
        }
      </QueryView>
    </>
  );
}
