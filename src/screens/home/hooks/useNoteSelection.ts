import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

interface NoteSelection {
  selectedIds: ReadonlySet<string>;
  toggleNote(noteId: string): void;
  clearSelection(): void;
}

const EMPTY_SELECTION: ReadonlySet<string> = new Set();

export function useNoteSelection(): NoteSelection {
  const [selectedIds, setSelectedIds] = useState(EMPTY_SELECTION);
  const isSelecting = selectedIds.size > 0;

  const clearSelection = useCallback(() => setSelectedIds(EMPTY_SELECTION), []);
  const toggleNote = useCallback((noteId: string) => {
    setSelectedIds(currentIds =>
      currentIds.has(noteId)
        ? new Set([...currentIds].filter(id => id !== noteId))
        : new Set([...currentIds, noteId]),
    );
  }, []);

  useEffect(() => {
    if (isSelecting && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          clearSelection();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [isSelecting, clearSelection]);

  return { selectedIds, toggleNote, clearSelection };
}
