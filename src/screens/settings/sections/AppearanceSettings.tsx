import { useStore } from 'zustand';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useServices } from '../../../hooks/useServices';
import { getText } from '../../../i18n/text';
import { settingsSchema } from '../../../settings/settings-schema';
import { InfoRow } from '../components/SettingsRows';

export function AppearanceSettings(): React.JSX.Element {
  const { settings } = useServices();
  const values = useStore(settings.state);
  return (
    <>
      <InfoRow label={getText('settings.theme')}>
        <SegmentedControl
          label={getText('settings.theme')}
          options={settingsSchema.shape.theme.options.map(value => ({
            value,
            label: getText(`settings.theme.${value}`),
          }))}
          value={values.theme}
          onChange={theme => settings.updateSettings({ theme })}
        />
      </InfoRow>
      <InfoRow label={getText('settings.interface')}>
        <SegmentedControl
          label={getText('settings.interface')}
          options={settingsSchema.shape.interfaceLanguage.options.map(
            value => ({ value, label: getText(`settings.interface.${value}`) }),
          )}
          value={values.interfaceLanguage}
          onChange={interfaceLanguage =>
            settings.updateSettings({ interfaceLanguage })
          }
        />
      </InfoRow>
    </>
  );
}
