import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { StatusDot, type StatusColor } from '../../../components/StatusDot';
import { TEXT_STYLES } from '../../../components/text-styles';
import { useServices } from '../../../hooks/useServices';
import { formatClockTime } from '../../../i18n/format';
import { getText } from '../../../i18n/text';
import type { RecordingMode } from '../../../notes/types';
import type { RecordingState } from '../../../recording/types';

const PHASE_COLORS: Record<RecordingState['phase'], StatusColor> = {
  idle: 'green',
  starting: 'orange',
  recording: 'red',
  paused: 'orange',
  stopping: 'orange',
};

interface ElapsedTimeProps {
  mode: RecordingMode;
}

export function ElapsedTime({ mode }: ElapsedTimeProps): React.JSX.Element {
  const { recorder } = useServices();
  const phase = useStore(recorder.state, state => state.phase);
  const elapsedTime = useStore(recorder.state, state =>
    formatClockTime(state.durationMs),
  );
  return (
    <View className="items-center gap-2">
      <StatusDot
        color={PHASE_COLORS[phase]}
        label={getText(`recorder.status.${phase}`)}
      />
      <AppText
        role="timer"
        variant="display"
        maxFontSizeMultiplier={1.5}
        style={TEXT_STYLES.tabularDigits}
      >
        {elapsedTime}
      </AppText>
      <AppText variant="caption" color="muted">
        {getText(`recorder.mode.${mode}.hint`)}
      </AppText>
    </View>
  );
}
