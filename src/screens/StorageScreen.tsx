/** Notes by the size of their audio, which can be removed once transcribed. */
import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import type { NoteAudioSize } from '../audio/audio-storage';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { confirmAction } from '../components/dialogs/choice-dialogs';
import { EmptyState } from '../components/EmptyState';
import { Header } from '../components/Header';
import { QueryView } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { Touchable } from '../components/Touchable';
import { VirtualList } from '../components/VirtualList';
import { useOpenNote } from '../hooks/useOpenNote';
import { useServices } from '../hooks/useServices';
import { formatBytes, formatDate } from '../i18n/format';
import { getText } from '../i18n/text';

export function StorageScreen(): React.JSX.Element {
  const { audioStorage, noteService } = useServices();
  const openNote = useOpenNote();
  const query = useQuery({
    queryKey: ['notes', 'bySize'],
    queryFn: () => audioStorage.listNotesBySize(),
  });

  async function handleRemoveAudio(note: NoteAudioSize): Promise<void> {
    const isConfirmed = await confirmAction({
      title: getText('storage.remove.title'),
      message: getText('storage.remove.message', {
        title: note.title,
        size: formatBytes(note.sizeBytes),
      }),
      confirmLabel: getText('storage.remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await noteService.removeAudio(note.id);
    }
  }

  function renderNote({
    item: note,
  }: {
    item: NoteAudioSize;
  }): React.JSX.Element {
    return (
      <View className="rounded-xl bg-card">
        <Touchable onPress={() => openNote(note.id)} className="px-4 pt-3">
          <AppText variant="strong" numberOfLines={2}>
            {note.title}
          </AppText>
          <AppText variant="detail" color="muted">
            {`${formatBytes(note.sizeBytes)} · ${formatDate(new Date(note.createdAt), 'full')}`}
          </AppText>
        </Touchable>
        <View className="items-start px-2">
          {note.status === 'transcribed' ? (
            <Button
              variant="link"
              label={getText('storage.remove')}
              onPress={() => handleRemoveAudio(note)}
            />
          ) : (
            <AppText variant="detail" color="muted" className="px-2 py-3">
              {getText('note.error.notTranscribed')}
            </AppText>
          )}
        </View>
      </View>
    );
  }

  return (
    <Screen>
      <Header title={getText('storage.title')} />
      <QueryView query={query}>
        {notes =>
          notes.length === 0 ? (
            <EmptyState
              icon="storage"
              title={getText('storage.empty')}
              hint={getText('storage.empty.hint')}
            />
          ) : (
            <VirtualList
              data={notes}
              keyExtractor={note => note.id}
              estimatedItemSize={108}
              renderItem={renderNote}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
