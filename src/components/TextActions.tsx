/** The Copy and Read aloud buttons of a transcript, an output or a message. */
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../hooks/useServices';
import { getText } from '../i18n/text';
import type { ColorToken } from '../theme/palette';
import { IconButton } from './IconButton';
import { showToast } from './toast-store';

interface TextActionsProps {
  /** Unique among everything that can be read aloud. */
  id: string;
  language: string | null;
  buildText(purpose: 'display' | 'speech'): string;
  color?: ColorToken;
}

export function TextActions({
  id,
  language,
  buildText,
  color,
}: TextActionsProps): React.JSX.Element {
  const { device, readAloud } = useServices();
  const isSpeaking = useStore(readAloud.state, state => state.activeId === id);

  async function handleCopy(): Promise<void> {
    await device.clipboard.copyText(buildText('display'));
    showToast({ message: getText('action.copied') });
  }

  return (
    <View className="flex-row">
      <IconButton
        icon="copy"
        color={color}
        label={getText('action.copy')}
        onPress={handleCopy}
      />
      <IconButton
        icon={isSpeaking ? 'stop' : 'speak'}
        color={color ?? (isSpeaking ? 'purple' : 'blue')}
        label={getText(isSpeaking ? 'action.stopReading' : 'action.readAloud')}
        onPress={() =>
          readAloud.toggleReadAloud({ id, language, text: buildText('speech') })
        }
      />
    </View>
  );
}
