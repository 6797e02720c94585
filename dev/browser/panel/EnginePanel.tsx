import { useStore } from 'zustand';
import { engineStatusStore } from '../remote-parts';
import { simulationStore } from '../simulation-store';

function RealEngineStatus(): React.JSX.Element {
  const { buildFraction, isReady } = useStore(engineStatusStore);
  return (
    <>
      <p>
        {isReady
          ? 'Real engines are ready.'
          : 'Compiling the real engines. Recording works meanwhile.'}
      </p>
      {!isReady && <progress aria-label="Engine build" value={buildFraction} />}
      <p>
        If the model hosts cannot be reached, restart with MODELS_DIR set, or
        use the canned engines.
      </p>
    </>
  );
}

export function EnginePanel(): React.JSX.Element {
  const isCanned = useStore(
    simulationStore,
    state => state.engineKind === 'canned',
  );
  const errorMessage = useStore(engineStatusStore, state => state.errorMessage);

  function handleSwitch(): void {
    simulationStore.setState({ engineKind: isCanned ? 'real' : 'canned' });
    window.parent.location.reload();
  }

  function renderStatus(): React.JSX.Element {
    if (errorMessage !== null) {
      return <p role="alert">{errorMessage}</p>;
    }
    return isCanned ? (
      <p>
        <strong>Canned engines.</strong> Transcripts are fixed sample text, not
        what was said. They use a separate notebook.
      </p>
    ) : (
      <RealEngineStatus />
    );
  }

  return (
    <fieldset>
      <legend>Engines</legend>
      {renderStatus()}
      <button onClick={handleSwitch}>
        {isCanned ? 'Use real engines' : 'Use canned engines'}
      </button>
    </fieldset>
  );
}
