/** Leads back to the Recorder from any other screen while recording. */
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useServices } from '../hooks/useServices';
import { formatClockTime } from '../i18n/format';
import { getText } from '../i18n/text';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TEXT_STYLES } from './text-styles';
import { Touchable } from './Touchable';

export function RecordingBar(): React.JSX.Element | null {
  const navigation = useNavigation();
  const { recorder } = useServices();
  const phase = useStore(recorder.state, state => state.phase);
  const elapsedTime = useStore(recorder.state, state =>
    formatClockTime(state.durationMs),
  );
  if (phase !== 'recording' && phase !== 'paused') {
    return null;
  }
  return (
    <Touchable
      accessibilityHint={getText('recorder.bar.hint')}
      onPress={() => navigation.navigate('Recorder', undefined, { pop: true })}
      className="flex-row items-center gap-3 bg-redFill px-4"
    >
      <Icon
        name={phase === 'paused' ? 'pause' : 'microphone'}
        color="onFill"
        size={18}
      />
      <AppText variant="label" color="onFill" className="flex-1">
        {getText(`recorder.status.${phase}`)}
      </AppText>
      <AppText variant="label" color="onFill" style={TEXT_STYLES.tabularDigits}>
        {elapsedTime}
      </AppText>
      <Icon name="forward" color="onFill" size={18} />
    </Touchable>
  );
}
