import { useQuery } from '@tanstack/react-query';
import { showForm } from '../components/dialogs/FormDialog';
import { EntryListScreen } from '../components/EntryListScreen';
import type { DictionaryTerm } from '../dictionary/types';
import { useServices } from '../hooks/useServices';
import { getText } from '../i18n/text';

export function DictionaryScreen(): React.JSX.Element {
  const { dictionary } = useServices();
  const query = useQuery({
    queryKey: ['dictionary'],
    queryFn: () => dictionary.listTerms(),
  });

  function handleEdit(entry?: DictionaryTerm): Promise<unknown> {
    return showForm({
      title: getText(entry ? 'dictionary.edit' : 'dictionary.add'),
      fields: {
        term: { label: getText('dictionary.field.term'), autoCorrect: false },
        soundsLike: {
          label: getText('dictionary.field.soundsLike'),
          autoCorrect: false,
          autoCapitalize: 'none',
        },
      },
      initialValues: {
        term: entry?.term ?? '',
        soundsLike: entry?.soundsLike ?? '',
      },
      onSubmit: values =>
        entry
          ? dictionary.updateTerm(entry.id, values)
          : dictionary.addTerm(values),
    });
  }

  return (
    <EntryListScreen
      textArea="dictionary"
      icon="dictionary"
      query={query}
      describeEntry={({ term, soundsLike }) => ({
        title: term,
        detail: soundsLike && getText('dictionary.soundsLike', { soundsLike }),
      })}
      onEdit={handleEdit}
      onDelete={entry => dictionary.deleteTerm(entry.id)}
    />
  );
}
