import { useEffect, useState } from 'react';
import { showError } from '../../../components/toast-store';
import { useCustomPrompts } from '../../../hooks/useNoteQueries';
import { useServices } from '../../../hooks/useServices';
import { getText } from '../../../i18n/text';
import type { Note } from '../../../notes/types';
import { getCustomKind, TAB_KINDS } from '../../../outputs/types';
import { NoteTabs, type NoteTab } from './NoteTabs';
import { OutputPanel } from './OutputPanel';
import { PlayerBar } from './PlayerBar';
import { TranscriptPanel } from './TranscriptPanel';

interface NoteContentProps {
  note: Note;
  initialSegmentIndex: number | undefined;
  initialTab: NoteTab['id'];
}

export function NoteContent({
  note,
  initialSegmentIndex,
  initialTab,
}: NoteContentProps): React.JSX.Element {
  const { playback, transcriptionQueue } = useServices();
  const customPrompts = useCustomPrompts().data ?? [];
  const [selectedId, setSelectedId] = useState(initialTab);
  const [targetIndex, setTargetIndex] = useState(initialSegmentIndex);
  const [wasWaitingWhenOpened] = useState(note.status === 'saved');

  useEffect(() => {
    if (wasWaitingWhenOpened) {
      transcriptionQueue.prioritizeNote(note.id);
    }
    return () => {
      playback.closeNote(note.id).catch(showError);
    };
  }, [note.id, wasWaitingWhenOpened, playback, transcriptionQueue]);

  const tabs: NoteTab[] = [
    { id: 'transcript', label: getText('note.transcript'), description: '' },
    ...TAB_KINDS.map(id => ({
      id,
      label: getText(`output.kind.${id}`),
      description: getText(`note.output.${id}`),
    })),
    ...customPrompts.map(({ id, name, instruction }) => ({
      id: getCustomKind(id),
      label: name,
      description: instruction,
    })),
  ];
  const selectedTab = tabs.find(tab => tab.id === selectedId);

  function handleSelectTab(id: NoteTab['id']): void {
    setTargetIndex(undefined);
    setSelectedId(id);
  }

  return (
    <>
      <NoteTabs
        tabs={tabs}
        selectedId={selectedTab?.id ?? 'transcript'}
        onSelect={handleSelectTab}
      />
      {selectedTab && selectedTab.id !== 'transcript' ? (
        <OutputPanel
          key={selectedTab.id}
          note={note}
          kind={selectedTab.id}
          title={selectedTab.label}
          description={selectedTab.description}
        />
      ) : (
        <TranscriptPanel note={note} targetIndex={targetIndex} />
      )}
      {note.audioPath !== '' && <PlayerBar note={note} />}
    </>
  );
}
