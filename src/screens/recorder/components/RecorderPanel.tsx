import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { Notice } from '../../../components/Notice';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { UserAction } from '../../../components/toast-store';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useServices } from '../../../hooks/useServices';
import { getText } from '../../../i18n/text';
import { selectRecordingAlert } from '../../../recording/recording-alerts';
import { runRecordingAction } from '../../../recording/recording-notifier';
import { ElapsedTime } from './ElapsedTime';
import { LiveText } from './LiveText';
import { LiveWaveform } from './LiveWaveform';
import { RecorderControls } from './RecorderControls';

interface RecorderPanelProps {
  onStart: UserAction;
}

export function RecorderPanel({
  onStart,
}: RecorderPanelProps): React.JSX.Element {
  const { recorder, settings } = useServices();
  const mode = useStore(settings.state, state => state.recordingMode);
  const noteId = useStore(recorder.state, state => state.noteId);
  const alert = useStore(recorder.state, selectRecordingAlert);
  const alertAction = alert?.action;
  useAnnouncement(alert && getText(alert.textKey));

  return (
    <>
      <ScrollView contentContainerClassName="grow gap-3 p-4">
        {alert && (
          <Notice
            tone="warning"
            message={getText(alert.textKey)}
            action={
              alertAction && {
                label: getText(`recorder.action.${alertAction}`),
                onPress: () => runRecordingAction(recorder, alertAction),
              }
            }
          />
        )}
        <SegmentedControl
          label={getText('recorder.mode')}
          options={[
            { value: 'quick', label: getText('recorder.mode.quick') },
            { value: 'meeting', label: getText('recorder.mode.meeting') },
          ]}
          value={mode}
          onChange={nextMode => recorder.changeMode(nextMode)}
        />
        <View className="grow justify-center gap-4">
          <ElapsedTime mode={mode} />
          <LiveWaveform />
          <View className="min-h-24">
            {noteId !== null && <LiveText noteId={noteId} />}
          </View>
        </View>
      </ScrollView>
      <RecorderControls onStart={onStart} />
    </>
  );
}
