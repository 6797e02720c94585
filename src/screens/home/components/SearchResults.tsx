import { EmptyState } from '../../../components/EmptyState';
import { NoteCard } from '../../../components/NoteCard';
import { QueryView } from '../../../components/QueryView';
import { VirtualList } from '../../../components/VirtualList';
import { useHiddenNoteIds } from '../../../hooks/useNoteDeletion';
import { useOpenNote } from '../../../hooks/useOpenNote';
import { useServices } from '../../../hooks/useServices';
import { getText } from '../../../i18n/text';
import type { OutputKind } from '../../../outputs/types';
import type { SearchResult } from '../../../search/types';
import { usePagedQuery } from '../hooks/usePagedQuery';
import { RECORD_BUTTON_CLEARANCE } from './RecordButton';
import { SnippetText } from './SnippetText';

interface SearchResultsProps {
  query: string;
}

export function SearchResults({
  query: searchText,
}: SearchResultsProps): React.JSX.Element {
  const { search } = useServices();
  const openNote = useOpenNote();
  const hiddenIds = useHiddenNoteIds();
  const { query, loadNextPage } = usePagedQuery(
    ['notes', 'search', searchText],
    (limit, offset) => search.searchNotes(searchText, { limit, offset }),
  );

  function renderResult({
    item: { note, snippet, target },
  }: {
    item: SearchResult;
  }): React.JSX.Element {
    const location = {
      segmentIndex: target.type === 'segment' ? target.segmentIndex : undefined,
      outputKind:
        target.type === 'output' ? (target.kind as OutputKind) : undefined,
    };
    return (
      <NoteCard
        note={note}
        dateStyle="full"
        onPress={() => openNote(note.id, location)}
      >
        <SnippetText snippet={snippet} />
      </NoteCard>
    );
  }

  return (
    <QueryView query={query}>
      {allResults => {
        const results = allResults.filter(
          result => !hiddenIds.has(result.note.id),
        );
        return results.length === 0 ? (
          <EmptyState
            icon="search"
            title={getText('home.search.empty')}
            hint={getText('home.search.emptyHint')}
          />
        ) : (
          <VirtualList
            data={results}
            keyExtractor={result => result.note.id}
            estimatedItemSize={112}
            paddingBottom={RECORD_BUTTON_CLEARANCE}
            onEndReached={loadNextPage}
            renderItem={renderResult}
          />
        );
      }}
    </QueryView>
  );
}
