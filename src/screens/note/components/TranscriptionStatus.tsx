/** Why a note has no complete transcript yet, and what the user can do. */
import { ScrollView } from 'react-native';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { TranscriptionProgress } from '../../../components/TranscriptionProgress';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useServices } from '../../../hooks/useServices';
import { getText } from '../../../i18n/text';
import type { Note } from '../../../notes/types';
import { ModelMissingNotice } from '../../../components/ModelMissingNotice';
import { useIsModelInstalled } from '../../../hooks/useIsModelInstalled';

interface TranscriptionStatusProps {
  note: Note;
}

export function TranscriptionStatus({
  note,
}: TranscriptionStatusProps): React.JSX.Element | null {
  const { transcriptionQueue } = useServices();
  const isModelInstalled = useIsModelInstalled('stt');
  useAnnouncement(
    note.status === 'transcribed'
      ? null
      : getText(`note.status.${note.status}`),
  );

  function renderStatus(): React.JSX.Element {
    if (note.status === 'failed') {
      return (
        <Notice
          tone="error"
          message={note.errorMessage ?? getText('note.status.failed')}
          action={{
            label: getText('action.retry'),
            onPress: () => transcriptionQueue.retryNote(note.id),
          }}
        />
      );
    }
    if (!isModelInstalled) {
      return <ModelMissingNotice message={getText('note.waitingForModel')} />;
    }
    return (
      <Card>
        <TranscriptionProgress note={note} />
      </Card>
    );
  }

  return note.status === 'transcribed' ? null : (
    <ScrollView
      className="max-h-[40%] shrink-0 grow-0"
      contentContainerClassName="px-4 pt-2"
    >
      {renderStatus()}
    </ScrollView>
  );
}
