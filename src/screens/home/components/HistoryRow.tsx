/** A note on Home: tap opens, a long press selects, a swipe deletes. */
import { memo, useRef } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../../components/Icon';
import { NoteCard } from '../../../components/NoteCard';
import { useNoteDeletion } from '../../../hooks/useNoteDeletion';
import { useOpenNote } from '../../../hooks/useOpenNote';
import { getText } from '../../../i18n/text';
import type { DateGroup } from '../../../notes/date-groups';
import type { NoteListItem } from '../../../notes/types';

const DELETE_SWIPE_DISTANCE = 120;

interface HistoryRowProps {
  note: NoteListItem;
  group: DateGroup;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onToggle(noteId: string): void;
}

function renderDeleteBackground(): React.JSX.Element {
  return (
    <View className="m-px flex-1 items-end justify-center rounded-xl bg-redFill pr-6">
      <Icon name="delete" color="onFill" />
    </View>
  );
}

export const HistoryRow = memo(function HistoryRowContent({
  note,
  group,
  isSelected,
  onToggle,
}: HistoryRowProps): React.JSX.Element {
  const openNote = useOpenNote();
  const deleteNotes = useNoteDeletion();
  const isSwiping = useRef(false);
  const isSelecting = isSelected !== undefined;
  // A running recording is discarded on the Recorder, which asks first.
  const isEditable = note.status !== 'recording';

  function handleToggle(): void {
    if (isEditable && !isSwiping.current) {
      onToggle(note.id);
    }
  }

  function handleOpen(): void {
    if (!isSwiping.current) {
      openNote(note.id);
    }
  }

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'delete') {
      deleteNotes([note.id]);
    } else {
      handleToggle();
    }
  }

  const accessibilityActions = [
    { name: 'select', label: getText('home.select') },
    { name: 'delete', label: getText('action.delete') },
  ];
  return (
    <Swipeable
      enabled={isEditable && !isSelecting}
      rightThreshold={DELETE_SWIPE_DISTANCE}
      renderRightActions={renderDeleteBackground}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={() => deleteNotes([note.id])}
    >
      <NoteCard
        note={note}
        dateStyle={group === 'today' || group === 'yesterday' ? 'time' : 'day'}
        isSelected={isSelected}
        onPress={isSelecting ? handleToggle : handleOpen}
        onLongPress={handleToggle}
        accessibilityActions={isEditable ? accessibilityActions : undefined}
        onAccessibilityAction={handleAccessibilityAction}
      />
    </Swipeable>
  );
});
