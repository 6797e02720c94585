import { showForm } from '../components/dialogs/FormDialog';
import { EntryListScreen } from '../components/EntryListScreen';
import { useCustomPrompts } from '../hooks/useNoteQueries';
import { useServices } from '../hooks/useServices';
import { getText } from '../i18n/text';
import type { CustomPrompt } from '../outputs/types';

export function PromptsScreen(): React.JSX.Element {
  const { customPrompts } = useServices();

  function handleEdit(prompt?: CustomPrompt): Promise<unknown> {
    return showForm({
      title: getText(prompt ? 'prompts.edit' : 'prompts.add'),
      fields: {
        name: { label: getText('prompts.field.name') },
        instruction: {
          label: getText('prompts.field.instruction'),
          placeholder: getText('prompts.example'),
          multiline: true,
        },
      },
      initialValues: {
        name: prompt?.name ?? '',
        instruction: prompt?.instruction ?? '',
      },
      onSubmit: values =>
        prompt
          ? customPrompts.editPrompt(prompt.id, values)
          : customPrompts.addPrompt(values),
    });
  }

  return (
    <EntryListScreen
      textArea="prompts"
      icon="generate"
      query={useCustomPrompts()}
      describeEntry={({ name, instruction }) => ({
        title: name,
        detail: instruction,
      })}
      onEdit={handleEdit}
      onDelete={prompt => customPrompts.deletePrompt(prompt.id)}
    />
  );
}
