/** The entries of a note's menu. */
import { useNavigation } from '@react-navigation/native';
import {
  confirmAction,
  showMenu,
} from '../../../components/dialogs/choice-dialogs';
import {
  showLanguageMenu,
  showRenameForm,
} from '../../../components/dialogs/note-dialogs';
import type { MenuRowProps } from '../../../components/MenuRow';
import { EXPORT_FORMATS } from '../../../export/export-service';
import { useNoteDeletion } from '../../../hooks/useNoteDeletion';
import { useServices } from '../../../hooks/useServices';
import { getText } from '../../../i18n/text';
import type { ScreenProps } from '../../../navigation/routes';
import type { Note } from '../../../notes/types';

interface NoteActions {
  renameNote(): Promise<void>;
  showNoteMenu(): Promise<void>;
}

export function useNoteActions(note: Note): NoteActions {
  const navigation = useNavigation<ScreenProps<'Note'>['navigation']>();
  const { notes, noteService, exportService, settings } = useServices();
  const deleteNotes = useNoteDeletion();

  function renameNote(): Promise<void> {
    return showRenameForm(note.title, title =>
      notes.renameNote(note.id, title),
    );
  }

  function showExportMenu(): Promise<void> {
    return showMenu(
      getText('note.export'),
      EXPORT_FORMATS.map(format => ({
        label: getText(`note.export.${format}`),
        onPress: () => exportService.shareNoteAsFile(note.id, format),
      })),
    );
  }

  async function transcribeAgain(language: string): Promise<void> {
    const isConfirmed =
      !note.isTranscriptEdited ||
      (await confirmAction({
        title: getText('note.replaceEdits.title'),
        message: getText('note.replaceEdits.message'),
        confirmLabel: getText('note.transcribeAgain'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await noteService.transcribeAgain(note.id, language);
    }
  }

  function deleteNote(): void {
    navigation.popTo('Home');
    deleteNotes([note.id]);
  }

  function showNoteMenu(): Promise<void> {
    const rows: MenuRowProps[] = [
      { icon: 'edit', label: getText('action.rename'), onPress: renameNote },
    ];
    if (note.status === 'transcribed') {
      rows.push(
        {
          icon: 'share',
          label: getText('note.share'),
          onPress: () => exportService.shareNoteAsText(note.id),
        },
        {
          icon: 'export',
          label: getText('note.export'),
          onPress: showExportMenu,
        },
      );
    }
    if (
      note.audioPath !== '' &&
      (note.status === 'transcribed' || note.status === 'failed')
    ) {
      const label = getText('note.transcribeAgain');
      const language =
        note.requestedLanguage ?? settings.getSettings().language;
      rows.push({
        icon: 'language',
        label,
        onPress: () => showLanguageMenu(label, language, transcribeAgain),
      });
    }
    rows.push({
      icon: 'delete',
      label: getText('note.delete'),
      isDestructive: true,
      onPress: deleteNote,
    });
    return showMenu(getText('note.menu'), rows);
  }

  return { renameNote, showNoteMenu };
}
