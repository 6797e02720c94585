/** The notes under their date headings, newest first. */
import { useMemo } from 'react';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { VirtualList } from '../../../components/VirtualList';
import { useHiddenNoteIds } from '../../../hooks/useNoteDeletion';
import { useServices } from '../../../hooks/useServices';
import { getText } from '../../../i18n/text';
import {
  getDateGroup,
  getDateGroupHeading,
  type DateGroup,
} from '../../../notes/date-groups';
import type { NoteListItem } from '../../../notes/types';
import { useCurrentDay } from '../hooks/useCurrentDay';
import { usePagedQuery } from '../hooks/usePagedQuery';
import { HistoryRow } from './HistoryRow';
import { RECORD_BUTTON_CLEARANCE } from './RecordButton';

type HistoryEntry =
  | { type: 'heading'; key: string }
  | { type: 'note'; key: string; note: NoteListItem; group: DateGroup };

function buildEntries(
  notes: readonly NoteListItem[],
  now: Date,
  firstWeekday: number,
): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  let previousHeading = '';
  for (const note of notes) {
    const date = new Date(note.createdAt);
    const group = getDateGroup(date, now, firstWeekday);
    const heading = getDateGroupHeading(group, date);
    if (heading !== previousHeading) {
      entries.push({ type: 'heading', key: heading });
      previousHeading = heading;
    }
    entries.push({ type: 'note', key: note.id, note, group });
  }
  return entries;
}

interface NoteHistoryProps {
  selectedIds: ReadonlySet<string>;
  onToggle(noteId: string): void;
}

export function NoteHistory({
  selectedIds,
  onToggle,
}: NoteHistoryProps): React.JSX.Element {
  const { notes, systemInfo } = useServices();
  const { query, loadNextPage } = usePagedQuery(
    ['notes', 'history'],
    (limit, offset) => notes.listNotes(limit, offset),
  );
  const hiddenIds = useHiddenNoteIds();
  const now = useCurrentDay();
  const entries = useMemo(
    () =>
      buildEntries(
        query.data?.filter(note => !hiddenIds.has(note.id)) ?? [],
        now,
        systemInfo.firstWeekday,
      ),
    [query.data, hiddenIds, now, systemInfo],
  );

  function renderEntry({ item }: { item: HistoryEntry }): React.JSX.Element {
    return item.type === 'heading' ? (
      <AppText
        role="heading"
        variant="section"
        color="muted"
        className="px-1 pt-1"
      >
        {item.key}
      </AppText>
    ) : (
      <HistoryRow
        note={item.note}
        group={item.group}
        isSelected={
          selectedIds.size > 0 ? selectedIds.has(item.key) : undefined
        }
        onToggle={onToggle}
      />
    );
  }

  return (
    <QueryView query={query}>
      {() =>
        entries.length === 0 ? (
          <EmptyState
            title={getText('home.empty')}
            hint={getText('app.tagline')}
          />
        ) : (
          <VirtualList
            data={entries}
            extraData={selectedIds}
            keyExtractor={entry => entry.key}
            getItemType={entry => entry.type}
            // A recycled row would inherit the swipe offset of a deleted one.
            recycleItems={false}
            estimatedItemSize={96}
            paddingBottom={RECORD_BUTTON_CLEARANCE}
            onEndReached={loadNextPage}
            onEndReachedThreshold={2}
            renderItem={renderEntry}
          />
        )
      }
    </QueryView>
  );
}
