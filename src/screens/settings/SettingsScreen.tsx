import { ScrollView } from 'react-native';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { getText } from '../../i18n/text';
import type { ScreenProps } from '../../navigation/routes';
import { SettingsGroup } from './components/SettingsGroup';
import { AppearanceSettings } from './sections/AppearanceSettings';
import { BackupSettings } from './sections/BackupSettings';
import { ModelSettings } from './sections/ModelSettings';
import { ReadAloudSettings } from './sections/ReadAloudSettings';
import { StorageSettings } from './sections/StorageSettings';
import { TranscriptionSettings } from './sections/TranscriptionSettings';

const SECTIONS = [
  { id: 'transcription', Content: TranscriptionSettings },
  { id: 'readAloud', Content: ReadAloudSettings },
  { id: 'appearance', Content: AppearanceSettings },
  { id: 'backup', Content: BackupSettings },
  { id: 'storage', Content: StorageSettings },
  { id: 'models', Content: ModelSettings },
] as const;

export function SettingsScreen({
  navigation,
  route,
}: ScreenProps<'Settings'>): React.JSX.Element {
  const openSection = route.params ? route.params.openSection : SECTIONS[0].id;
  return (
    <Screen>
      <Header title={getText('settings.title')} />
      <ScrollView contentContainerClassName="gap-2 px-4 pb-12 pt-2">
        {SECTIONS.map(({ id, Content }) => (
          <SettingsGroup
            key={id}
            title={getText(`settings.section.${id}`)}
            isOpen={id === openSection}
            onToggle={() =>
              navigation.setParams({
                openSection: id === openSection ? null : id,
              })
            }
          >
            <Content />
          </SettingsGroup>
        ))}
      </ScrollView>
    </Screen>
  );
}
