import type { Citation } from '../../../chat/types';
import { Chip } from '../../../components/Chip';
import { useHiddenNoteIds } from '../../../hooks/useNoteDeletion';
import { useOpenNote } from '../../../hooks/useOpenNote';
import { formatClockTime } from '../../../i18n/format';
import { getText } from '../../../i18n/text';

interface CitationChipProps {
  citation: Citation;
}

export function CitationChip({
  citation,
}: CitationChipProps): React.JSX.Element {
  const { n, noteId, noteTitle, segmentIndex, startMs, isDeleted } = citation;
  const openNote = useOpenNote();
  const isAwaitingDeletion = useHiddenNoteIds().has(noteId);
  if (isDeleted || isAwaitingDeletion) {
    return <Chip text={`${n} · ${getText('ask.sourceDeleted')}`} />;
  }
  return (
    <Chip
      text={`${n} · ${formatClockTime(startMs)} · ${noteTitle}`}
      onPress={() =>
        openNote(noteId, { segmentIndex: segmentIndex ?? undefined })
      }
    />
  );
}
