/** Deletion with Undo: notes are hidden at once and deleted when the toast goes. */
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { runUserAction, showToast } from '../components/toast-store';
import { getText } from '../i18n/text';
import { useServices } from './useServices';

const hiddenNotesStore = createStore<{ noteIds: ReadonlySet<string> }>(() => ({
  noteIds: new Set(),
}));

function setNotesHidden(
  changedIds: readonly string[],
  isHidden: boolean,
): void {
  const noteIds = new Set(hiddenNotesStore.getState().noteIds);
  changedIds.forEach(id => (isHidden ? noteIds.add(id) : noteIds.delete(id)));
  hiddenNotesStore.setState({ noteIds });
}

export function useHiddenNoteIds(): ReadonlySet<string> {
  return useStore(hiddenNotesStore, state => state.noteIds);
}

export function useNoteDeletion(): (noteIds: readonly string[]) => void {
  const { noteService } = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    noteIds => {
      async function commitDeletion(): Promise<void> {
        try {
          await noteService.deleteNotes(noteIds);
          // Lists must have dropped the rows before they stop being hidden.
          await queryClient.invalidateQueries({ queryKey: ['notes'] });
        } finally {
          setNotesHidden(noteIds, false);
        }
      }
      setNotesHidden(noteIds, true);
      showToast({
        message: getText(
          noteIds.length === 1 ? 'note.deleted.one' : 'note.deleted.other',
          { count: noteIds.length },
        ),
        action: {
          label: getText('action.undo'),
          onPress: () => setNotesHidden(noteIds, false),
        },
        onExpire: () => runUserAction(commitDeletion),
      });
    },
    [noteService, queryClient],
  );
}
