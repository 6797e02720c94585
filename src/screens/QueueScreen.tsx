/** The notes that are being transcribed, are waiting, or have failed. */
import { View } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { Header } from '../components/Header';
import { ModelMissingNotice } from '../components/ModelMissingNotice';
import { NoteCard } from '../components/NoteCard';
import { QueryView } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { TranscriptionProgress } from '../components/TranscriptionProgress';
import { VirtualList } from '../components/VirtualList';
import { useIsModelInstalled } from '../hooks/useIsModelInstalled';
import { useHiddenNoteIds } from '../hooks/useNoteDeletion';
import { useQueuedNotes } from '../hooks/useNoteQueries';
import { useOpenNote } from '../hooks/useOpenNote';
import { getText } from '../i18n/text';
import type { NoteListItem } from '../notes/types';

export function QueueScreen(): React.JSX.Element {
  const openNote = useOpenNote();
  const hiddenIds = useHiddenNoteIds();
  const isModelInstalled = useIsModelInstalled('stt');

  function renderNote({
    item: note,
  }: {
    item: NoteListItem;
  }): React.JSX.Element {
    return (
      <NoteCard note={note} dateStyle="full" onPress={() => openNote(note.id)}>
        {note.status === 'transcribing' ? (
          <TranscriptionProgress note={note} />
        ) : undefined}
      </NoteCard>
    );
  }

  return (
    <Screen>
      <Header title={getText('queue.title')} />
      {!isModelInstalled && (
        <View className="px-4 pt-3">
          <ModelMissingNotice message={getText('home.models.missing')} />
        </View>
      )}
      <QueryView query={useQueuedNotes()}>
        {queuedNotes => {
          const notes = queuedNotes.filter(note => !hiddenIds.has(note.id));
          return notes.length === 0 ? (
            <EmptyState
              icon="check"
              title={getText('queue.empty')}
              hint={getText('queue.empty.hint')}
            />
          ) : (
            <VirtualList
              data={notes}
              keyExtractor={note => note.id}
              estimatedItemSize={80}
              renderItem={renderNote}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
