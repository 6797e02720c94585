import { useStore } from 'zustand';
import {
  getLanguageLabel,
  showLanguageMenu,
} from '../../../components/dialogs/note-dialogs';
import { useServices } from '../../../hooks/useServices';
import { getText } from '../../../i18n/text';
import { LinkRow, SwitchRow } from '../components/SettingsRows';

export function TranscriptionSettings(): React.JSX.Element {
  const { settings } = useServices();
  const values = useStore(settings.state);
  const languageLabel = getText('settings.language');
  return (
    <>
      <LinkRow
        label={languageLabel}
        hint={getLanguageLabel(values.language)}
        onPress={() =>
          showLanguageMenu(languageLabel, values.language, language =>
            settings.updateSettings({ language }),
          )
        }
      />
      <SwitchRow
        label={getText('settings.live')}
        hint={getText('settings.live.hint')}
        value={values.liveTranscription}
        onChange={liveTranscription =>
          settings.updateSettings({ liveTranscription })
        }
      />
      <SwitchRow
        label={getText('settings.autoTitle')}
        hint={getText('settings.autoTitle.hint')}
        value={values.autoTitle}
        onChange={autoTitle => settings.updateSettings({ autoTitle })}
      />
    </>
  );
}
