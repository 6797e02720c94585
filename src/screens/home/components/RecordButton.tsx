import { useNavigation } from '@react-navigation/native';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../hooks/useServices';
import { getText } from '../../../i18n/text';

/** The bottom padding that lets a list scroll clear of the button. */
export const RECORD_BUTTON_CLEARANCE = 116;

export function RecordButton(): React.JSX.Element {
  const navigation = useNavigation();
  const { recorder } = useServices();

  async function handlePress(): Promise<void> {
    // Capture starts before the Recorder renders, so no word is lost.
    const startResult = await recorder.startRecording();
    navigation.navigate('Recorder', { startResult });
  }

  return (
    <Touchable
      aria-label={getText('home.record')}
      onPress={handlePress}
      className="absolute bottom-5 h-20 w-20 items-center justify-center self-center rounded-full border-4 border-page bg-blueFill"
    >
      <Icon name="microphone" color="onFill" size={32} />
    </Touchable>
  );
}
