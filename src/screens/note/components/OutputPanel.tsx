/** One output tab: empty, queued, streaming, done, failed or out of date. */
import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AbortError } from '../../../common/abort';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ModelMissingNotice } from '../../../components/ModelMissingNotice';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { TextActions } from '../../../components/TextActions';
import { useIsModelInstalled } from '../../../hooks/useIsModelInstalled';
import { useMarks } from '../../../hooks/useNoteQueries';
import { useServices } from '../../../hooks/useServices';
import { getText } from '../../../i18n/text';
import type { Note } from '../../../notes/types';
import { getOutputKey } from '../../../outputs/output-progress';
import { getOutputPlainText } from '../../../outputs/output-text';
import type { Output, OutputKind } from '../../../outputs/types';
import { OutputResult } from './OutputResult';
import { OutputStream } from './OutputStream';

interface OutputPanelProps {
  note: Note;
  kind: OutputKind;
  title: string;
  description: string;
}

export function OutputPanel({
  note,
  kind,
  title,
  description,
}: OutputPanelProps): React.JSX.Element {
  const { outputs, outputService } = useServices();
  const isModelInstalled = useIsModelInstalled('llm');
  const isRunning = useStore(
    outputService.state,
    state => getOutputKey(note.id, kind) in state,
  );
  const marks = useMarks(note.id);
  const outputQuery = useQuery({
    // Edits and marks decide whether the result is out of date.
    queryKey: ['outputs', note.id, kind, note.transcriptRevision, marks],
    queryFn: () => outputs.findOutput(note.id, kind),
    placeholderData: previousOutput => previousOutput,
  });
  const canGenerate = isModelInstalled && note.status === 'transcribed';

  async function handleGenerate(): Promise<void> {
    try {
      await outputService.generateOutput(note.id, kind);
    } catch (error) {
      if (!(error instanceof AbortError)) {
        throw error;
      }
    }
  }

  function renderNotice(output: Output | null): React.JSX.Element | null {
    if (!isModelInstalled) {
      return <ModelMissingNotice message={getText('error.modelMissing')} />;
    }
    if (note.status !== 'transcribed') {
      return (
        <Notice tone="info" message={getText('note.output.needsTranscript')} />
      );
    }
    if (output?.status === 'failed' && output.errorMessage !== null) {
      return <Notice tone="error" message={output.errorMessage} />;
    }
    return output?.isOutdated ? (
      <Notice tone="warning" message={getText('note.output.outdated')} />
    ) : null;
  }

  function renderOutput(output: Output | null): React.JSX.Element {
    if (!output?.hasResult) {
      return (
        <EmptyState icon="generate" title={title} hint={description}>
          <View className="w-full">{renderNotice(output)}</View>
          <Button
            label={getText('note.output.generate')}
            disabled={!canGenerate}
            onPress={handleGenerate}
          />
        </EmptyState>
      );
    }
    const header = (
      <View className="-mt-3 pb-2">
        <View className="flex-row flex-wrap items-center justify-between">
          <Button
            variant="link"
            icon="retry"
            label={getText('note.output.regenerate')}
            disabled={!canGenerate}
            onPress={handleGenerate}
          />
          <TextActions
            id={output.id}
            language={note.language}
            buildText={purpose => getOutputPlainText(output, purpose)}
          />
        </View>
        {renderNotice(output)}
      </View>
    );
    return <OutputResult output={output} header={header} />;
  }

  return isRunning ? (
    <OutputStream noteId={note.id} kind={kind} />
  ) : (
    <QueryView query={outputQuery}>{renderOutput}</QueryView>
  );
}
