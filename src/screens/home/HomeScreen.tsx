/** The history of notes, with search, import and the record button. */
import { useState } from 'react';
import { Screen } from '../../components/Screen';
import { HomeHeader } from './components/HomeHeader';
import { HomeNotices } from './components/HomeNotices';
import { NoteHistory } from './components/NoteHistory';
import { RecordButton } from './components/RecordButton';
import { SearchField } from './components/SearchField';
import { SearchResults } from './components/SearchResults';
import { SelectionHeader } from './components/SelectionHeader';
import { useNoteSelection } from './hooks/useNoteSelection';

export function HomeScreen(): React.JSX.Element {
  const [query, setQuery] = useState('');
  const { selectedIds, toggleNote, clearSelection } = useNoteSelection();
  const isSelecting = selectedIds.size > 0;

  return (
    <Screen>
      {isSelecting ? (
        <SelectionHeader noteIds={[...selectedIds]} onClose={clearSelection} />
      ) : (
        <HomeHeader />
      )}
      <SearchField query={query} onChange={setQuery} onFocus={clearSelection} />
      <HomeNotices />
      {query.trim() === '' ? (
        <NoteHistory selectedIds={selectedIds} onToggle={toggleNote} />
      ) : (
        <SearchResults query={query} />
      )}
      {!isSelecting && <RecordButton />}
    </Screen>
  );
}
