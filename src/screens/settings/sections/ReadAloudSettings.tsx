import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { showMenu } from '../../../components/dialogs/choice-dialogs';
import { useServices } from '../../../hooks/useServices';
import { formatRate } from '../../../i18n/format';
import { getText } from '../../../i18n/text';
import {
  MAX_SPEECH_RATE,
  MIN_SPEECH_RATE,
} from '../../../settings/settings-schema';
import { LinkRow } from '../components/SettingsRows';

const SPEECH_RATES = [MIN_SPEECH_RATE, 0.75, 1, 1.25, 1.5, MAX_SPEECH_RATE];

export function ReadAloudSettings(): React.JSX.Element {
  const { device, settings, readAloud } = useServices();
  const { voiceId, speechRate } = useStore(settings.state);
  const { data: voices = [] } = useQuery({
    queryKey: ['voices'],
    queryFn: () => device.speechSynthesizer.listOfflineVoices(),
  });
  const automaticVoice = {
    id: null,
    name: getText('settings.voice.automatic'),
    language: getText('settings.voice.hint'),
  };

  function showVoiceMenu(): Promise<void> {
    return showMenu(
      getText('settings.voice'),
      [automaticVoice, ...voices].map(voice => ({
        label: voice.name,
        detail: voice.language,
        isSelected: voice.id === voiceId,
        onPress: () => settings.updateSettings({ voiceId: voice.id }),
      })),
    );
  }

  function showRateMenu(): Promise<void> {
    return showMenu(
      getText('settings.rate'),
      SPEECH_RATES.map(rate => ({
        label: formatRate(rate),
        isSelected: rate === speechRate,
        onPress: () => settings.updateSettings({ speechRate: rate }),
      })),
    );
  }

  return (
    <>
      <LinkRow
        label={getText('settings.voice')}
        hint={
          (voices.find(voice => voice.id === voiceId) ?? automaticVoice).name
        }
        onPress={showVoiceMenu}
      />
      <LinkRow
        label={getText('settings.rate')}
        hint={formatRate(speechRate)}
        onPress={showRateMenu}
      />
      <LinkRow
        label={getText('settings.sample')}
        onPress={() =>
          readAloud.toggleReadAloud({
            id: 'sample',
            text: getText('settings.sample.text'),
            language: null,
          })
        }
      />
    </>
  );
}
