import { showRenameForm } from '../../../components/dialogs/note-dialogs';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { useNoteDeletion } from '../../../hooks/useNoteDeletion';
import { useServices } from '../../../hooks/useServices';
import { getText } from '../../../i18n/text';

interface SelectionHeaderProps {
  noteIds: string[];
  onClose(): void;
}

export function SelectionHeader({
  noteIds,
  onClose,
}: SelectionHeaderProps): React.JSX.Element {
  const { notes } = useServices();
  const deleteNotes = useNoteDeletion();
  const singleNoteId = noteIds.length === 1 ? noteIds[0] : undefined;

  async function handleRename(noteId: string): Promise<void> {
    const note = await notes.getNote(noteId);
    await showRenameForm(note.title, title => notes.renameNote(noteId, title));
    onClose();
  }

  function handleDelete(): void {
    deleteNotes(noteIds);
    onClose();
  }

  return (
    <Header
      leading={
        <IconButton
          icon="close"
          label={getText('action.cancel')}
          onPress={onClose}
        />
      }
      title={getText('home.selected', { count: noteIds.length })}
    >
      {singleNoteId !== undefined && (
        <IconButton
          icon="edit"
          label={getText('action.rename')}
          onPress={() => handleRename(singleNoteId)}
        />
      )}
      <IconButton
        icon="delete"
        color="red"
        label={getText('action.delete')}
        onPress={handleDelete}
      />
    </Header>
  );
}
