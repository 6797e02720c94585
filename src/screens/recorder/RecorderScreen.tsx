import { useEffect, useState } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useServices } from '../../hooks/useServices';
import { getText } from '../../i18n/text';
import type { ScreenProps } from '../../navigation/routes';
import type { StartResult } from '../../recording/types';
import { RecorderPanel } from './components/RecorderPanel';
import {
  LowStorageWarning,
  PermissionExplanation,
} from './components/StartBlockers';

export function RecorderScreen({
  navigation,
  route,
}: ScreenProps<'Recorder'>): React.JSX.Element {
  const { recorder } = useServices();
  const [startResult, setStartResult] = useState<StartResult | undefined>(
    route.params?.startResult,
  );

  useEffect(
    () =>
      recorder.outcomes.addListener(({ noteId, isSaved }) => {
        if (isSaved) {
          navigation.replace('Note', { noteId });
        } else {
          navigation.goBack();
        }
      }),
    [recorder, navigation],
  );

  async function handleStart(acceptLowStorage: boolean): Promise<void> {
    setStartResult(await recorder.startRecording({ acceptLowStorage }));
  }

  function renderContent(): React.JSX.Element {
    switch (startResult?.type) {
      case 'permissionDenied':
        return (
          <PermissionExplanation onGranted={() => setStartResult(undefined)} />
        );
      case 'lowStorage':
        return (
          <LowStorageWarning
            {...startResult}
            onRecord={() => handleStart(true)}
            onFreeSpace={() => navigation.replace('Storage')}
          />
        );
      default:
        return <RecorderPanel onStart={() => handleStart(false)} />;
    }
  }

  return (
    <Screen>
      <Header title={getText('recorder.title')} />
      {renderContent()}
    </Screen>
  );
}
