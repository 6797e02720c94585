/** An output while it is queued or being written. */
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { BusyIndicator } from '../../../components/BusyIndicator';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { getDirectionStyle } from '../../../components/text-styles';
import { VirtualList } from '../../../components/VirtualList';
import { useServices } from '../../../hooks/useServices';
import { getText } from '../../../i18n/text';
import {
  getOutputKey,
  INITIAL_PROGRESS,
  type OutputProgress,
} from '../../../outputs/output-progress';
import type { OutputKind } from '../../../outputs/types';

interface OutputStreamProps {
  noteId: string;
  kind: OutputKind;
}

function useProgress<Value>(
  { noteId, kind }: OutputStreamProps,
  selectValue: (progress: OutputProgress) => Value,
): Value {
  return useStore(useServices().outputService.state, state =>
    selectValue(state[getOutputKey(noteId, kind)] ?? INITIAL_PROGRESS),
  );
}

/** Separate from the list, so each token renders only this text. */
function StreamingText(props: OutputStreamProps): React.JSX.Element {
  const text = useProgress(props, progress => progress.streamingText);
  return (
    <AppText color="muted" style={getDirectionStyle(text)}>
      {text}
    </AppText>
  );
}

function StreamStatus(props: OutputStreamProps): React.JSX.Element {
  const { outputService } = useServices();
  const percent = useProgress(props, progress =>
    Math.floor(progress.fraction * 100),
  );
  const isQueued = useProgress(
    props,
    progress => progress.fraction === 0 && progress.streamingText === '',
  );
  return (
    <Card className="mx-4 mt-2">
      <View className="-mt-2 flex-row items-center justify-between">
        <BusyIndicator
          label={getText(
            isQueued ? 'note.output.queued' : 'note.output.writing',
          )}
        />
        <Button
          variant="link"
          label={getText('action.stop')}
          onPress={() => outputService.stopOutput(props.noteId, props.kind)}
        />
      </View>
      <ProgressBar
        label={getText('note.output.writing')}
        fraction={percent / 100}
      />
    </Card>
  );
}

function renderPiece({ item }: { item: string }): React.JSX.Element {
  return <AppText style={getDirectionStyle(item)}>{item}</AppText>;
}

export function OutputStream(props: OutputStreamProps): React.JSX.Element {
  const pieces = useProgress(props, progress => progress.pieces);
  return (
    <>
      <StreamStatus {...props} />
      <VirtualList
        data={pieces}
        keyExtractor={(_, index) => String(index)}
        estimatedItemSize={200}
        maintainScrollAtEnd
        renderItem={renderPiece}
        ListFooterComponent={<StreamingText {...props} />}
      />
    </>
  );
}
