import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useNote } from '../../hooks/useNoteQueries';
import { getText } from '../../i18n/text';
import type { ScreenProps } from '../../navigation/routes';
import { NoteContent } from './components/NoteContent';
import { NoteHeader } from './components/NoteHeader';

export function NoteScreen({ route }: ScreenProps<'Note'>): React.JSX.Element {
  const { noteId, segmentIndex, outputKind } = route.params;
  const noteQuery = useNote(noteId);
  return (
    <Screen>
      {noteQuery.data ? (
        <NoteHeader note={noteQuery.data} />
      ) : (
        <Header title={getText('note.title')} />
      )}
      <QueryView query={noteQuery}>
        {note =>
          note ? (
            <NoteContent
              note={note}
              initialSegmentIndex={segmentIndex}
              initialTab={outputKind ?? 'transcript'}
            />
          ) : (
            <EmptyState icon="delete" title={getText('error.noteMissing')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
