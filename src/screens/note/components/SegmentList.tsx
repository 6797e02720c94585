/** The timed transcript. It highlights and follows the segment being played. */
import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { SECOND_MS } from '../../../common/units';
import { showError } from '../../../components/toast-store';
import { VirtualList } from '../../../components/VirtualList';
import { useMarks } from '../../../hooks/useNoteQueries';
import { useServices } from '../../../hooks/useServices';
import { findSegmentIndexAt } from '../../../notes/segment-lookup';
import type { Note, Segment } from '../../../notes/types';
import { useSegmentEditor } from '../hooks/useSegmentEditor';
import { SegmentRow } from './SegmentRow';
import { TranscriptToolbar } from './TranscriptToolbar';

/** After the user scrolls, the list leaves them to read for this long. */
const FOLLOW_SUSPENSION_MS = 5 * SECOND_MS;
/** Players report a position slightly before the one that was requested. */
const SEEK_TOLERANCE_MS = 50;
const VIEW_POSITION = 0.3;

interface SegmentListProps {
  note: Note;
  segments: Segment[];
  /** The segment that a citation or search result points at. */
  targetIndex: number | undefined;
}

export function SegmentList({
  note,
  segments,
  targetIndex,
}: SegmentListProps): React.JSX.Element {
  const { playback } = useServices();
  const editSegment = useSegmentEditor(note.id);
  const marks = useMarks(note.id);
  const isMotionReduced = useReducedMotion();
  const [isEditing, setIsEditing] = useState(false);
  const list = useRef<LegendListRef>(null);
  const lastUserScrollTime = useRef(0);
  const isPlaying = useStore(
    playback.state,
    state => state.noteId === note.id && state.isPlaying,
  );
  const currentIndex = useStore(playback.state, state =>
    state.noteId === note.id && segments.length > 0
      ? findSegmentIndexAt(segments, state.positionMs + SEEK_TOLERANCE_MS)
      : undefined,
  );
  const targetStartMs = segments[targetIndex ?? -1]?.startMs;
  const [initialIndex] = useState(
    targetStartMs === undefined ? currentIndex : targetIndex,
  );
  const isEditable = note.status === 'transcribed';
  const rowState = useMemo(
    () => ({ currentIndex, isEditing, isEditable, marks }),
    [currentIndex, isEditing, isEditable, marks],
  );

  useEffect(() => {
    if (targetStartMs !== undefined) {
      playback.seekNote(note.id, targetStartMs).catch(showError);
    }
  }, [playback, note.id, targetStartMs]);

  useEffect(() => {
    const isUserReading =
      Date.now() - lastUserScrollTime.current < FOLLOW_SUSPENSION_MS;
    const hasMoved = isPlaying || currentIndex !== initialIndex;
    if (
      currentIndex !== undefined &&
      hasMoved &&
      !isUserReading &&
      !isEditing
    ) {
      list.current?.scrollToIndex({
        index: currentIndex,
        viewPosition: VIEW_POSITION,
        animated: !isMotionReduced,
      });
    }
  }, [currentIndex, initialIndex, isPlaying, isEditing, isMotionReduced]);

  function renderSegment({
    item: segment,
  }: {
    item: Segment;
  }): React.JSX.Element {
    return (
      <SegmentRow
        segment={segment}
        isCurrent={segment.index === currentIndex}
        isEditing={isEditing && isEditable}
        marks={marks.filter(
          positionMs =>
            findSegmentIndexAt(segments, positionMs) === segment.index,
        )}
        onPlay={() => playback.playNote(note.id, segment.startMs)}
        onEdit={isEditable ? () => editSegment(segment) : undefined}
      />
    );
  }

  return (
    <>
      {isEditable && (
        <TranscriptToolbar
          note={note}
          segments={segments}
          isEditing={isEditing}
          onEditingChange={setIsEditing}
        />
      )}
      <VirtualList
        paddingTop={0}
        ref={list}
        data={segments}
        extraData={rowState}
        keyExtractor={segment => segment.id}
        estimatedItemSize={76}
        rowGap={2}
        initialScrollIndex={
          initialIndex
            ? { index: initialIndex, viewPosition: VIEW_POSITION }
            : undefined
        }
        onUserScroll={() => (lastUserScrollTime.current = Date.now())}
        renderItem={renderSegment}
      />
    </>
  );
}
