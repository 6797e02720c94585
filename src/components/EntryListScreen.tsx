/** The frame that the Dictionary and Prompts screens share. */
import type { UseQueryResult } from '@tanstack/react-query';
import { getText } from '../i18n/text';
import { Button } from './Button';
import { confirmAction } from './dialogs/choice-dialogs';
import { EmptyState } from './EmptyState';
import { EntryCard } from './EntryCard';
import { Header } from './Header';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { QueryView } from './QueryView';
import { Screen } from './Screen';
import { VirtualList } from './VirtualList';

interface EntryListScreenProps<Entry> {
  textArea: 'dictionary' | 'prompts';
  icon: IconName;
  query: UseQueryResult<Entry[]>;
  describeEntry(entry: Entry): { title: string; detail: string | null };
  /** `entry` is undefined for a new one. */
  onEdit(entry?: Entry): Promise<unknown>;
  onDelete(entry: Entry): Promise<void>;
}

export function EntryListScreen<Entry extends { id: string }>({
  textArea,
  icon,
  query,
  describeEntry,
  onEdit,
  onDelete,
}: EntryListScreenProps<Entry>): React.JSX.Element {
  const addLabel = getText(`${textArea}.add`);

  async function handleDelete(entry: Entry): Promise<void> {
    const isConfirmed = await confirmAction({
      title: getText('entry.delete.title', {
        name: describeEntry(entry).title,
      }),
      message: getText(`${textArea}.delete.message`),
      confirmLabel: getText('action.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await onDelete(entry);
    }
  }

  function renderEntry({ item }: { item: Entry }): React.JSX.Element {
    return (
      <EntryCard
        {...describeEntry(item)}
        onEdit={() => onEdit(item)}
        onDelete={() => handleDelete(item)}
      />
    );
  }

  return (
    <Screen>
      <Header title={getText(`${textArea}.title`)}>
        {Boolean(query.data?.length) && (
          <IconButton icon="add" label={addLabel} onPress={() => onEdit()} />
        )}
      </Header>
      <QueryView query={query}>
        {entries =>
          entries.length === 0 ? (
            <EmptyState
              icon={icon}
              title={getText(`${textArea}.empty`)}
              hint={getText(`${textArea}.empty.hint`)}
            >
              <Button icon="add" label={addLabel} onPress={() => onEdit()} />
            </EmptyState>
          ) : (
            <VirtualList
              data={entries}
              keyExtractor={entry => entry.id}
              estimatedItemSize={68}
              renderItem={renderEntry}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
