/** What the app is doing, as one dot in Home's header. */
import { useStore } from 'zustand';
import { StatusDot } from '../../../components/StatusDot';
import { useServices } from '../../../hooks/useServices';
import { getText } from '../../../i18n/text';
import { areModelsInstalled } from '../../../models/model-assets';

export function AppStatus(): React.JSX.Element {
  const { recorder, transcriptionQueue, outputService, models } = useServices();
  const isListening = useStore(
    recorder.state,
    state => state.phase === 'recording',
  );
  const isTranscribing = useStore(
    transcriptionQueue.state,
    state => state.activeNoteId !== null,
  );
  const isGenerating = useStore(
    outputService.state,
    state => Object.keys(state).length > 0,
  );
  const isInstalled = useStore(models.state, state =>
    areModelsInstalled(state.assets),
  );

  if (isListening) {
    return <StatusDot color="blue" label={getText('home.status.listening')} />;
  }
  if (isTranscribing || isGenerating) {
    return <StatusDot color="orange" label={getText('home.status.working')} />;
  }
  return isInstalled ? (
    <StatusDot color="green" label={getText('home.status.ready')} />
  ) : (
    <StatusDot color="muted" label={getText('home.status.setup')} />
  );
}
