/** Reads of the notebook that several screens share. */
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Note, NoteListItem, Segment } from '../notes/types';
import type { CustomPrompt } from '../outputs/types';
import { useServices } from './useServices';

const NO_MARKS: number[] = [];

export function useNote(noteId: string): UseQueryResult<Note | null> {
  const { notes } = useServices();
  return useQuery({
    queryKey: ['notes', noteId],
    queryFn: () => notes.findNote(noteId),
  });
}

export function useSegments(noteId: string): UseQueryResult<Segment[]> {
  const { transcripts } = useServices();
  return useQuery({
    queryKey: ['segments', noteId],
    queryFn: () => transcripts.listSegments(noteId),
  });
}

export function useMarks(noteId: string): number[] {
  const { marks } = useServices();
  return (
    useQuery({
      queryKey: ['marks', noteId],
      queryFn: () => marks.listMarks(noteId),
    }).data ?? NO_MARKS
  );
}

export function useQueuedNotes(): UseQueryResult<NoteListItem[]> {
  const { notes } = useServices();
  return useQuery({
    queryKey: ['notes', 'queued'],
    queryFn: () => notes.listNotesByStatus(['transcribing', 'saved', 'failed']),
  });
}

export function useCustomPrompts(): UseQueryResult<CustomPrompt[]> {
  const { customPrompts } = useServices();
  return useQuery({
    queryKey: ['customPrompts'],
    queryFn: () => customPrompts.listPrompts(),
  });
}
