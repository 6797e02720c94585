/** The app as a function of its device. */
import './global.css';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Device } from './src/device/device';
import { ServicesContext } from './src/hooks/useServices';
import { useStartup } from './src/hooks/useStartup';
import { AppShell } from './src/navigation/AppShell';
import { StartupScreen } from './src/screens/StartupScreen';

interface AppProps {
  device: Device;
}

const styles = StyleSheet.create({ root: { flex: 1 } });

export function App({ device }: AppProps): React.JSX.Element {
  const { services, errorMessage, retryStartup } = useStartup(device);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          {services ? (
            <ServicesContext.Provider value={services}>
              <AppShell />
            </ServicesContext.Provider>
          ) : (
            <StartupScreen errorMessage={errorMessage} onRetry={retryStartup} />
          )}
          <device.PlayerHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
