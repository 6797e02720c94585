import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useServices } from '../hooks/useServices';
import { localeStore } from '../i18n/text';
import { areModelsInstalled } from '../models/model-assets';
import { AboutScreen } from '../screens/about/AboutScreen';
import { AskScreen } from '../screens/ask/AskScreen';
import { DictionaryScreen } from '../screens/DictionaryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ModelSetupScreen } from '../screens/model-setup/ModelSetupScreen';
import { NoteScreen } from '../screens/note/NoteScreen';
import { PromptsScreen } from '../screens/PromptsScreen';
import { QueueScreen } from '../screens/QueueScreen';
import { RecorderScreen } from '../screens/recorder/RecorderScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StorageScreen } from '../screens/StorageScreen';
import { usePalette } from '../theme/ThemeProvider';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

// Home stays underneath, so the notes are reachable without the models.
const MODEL_SETUP_STATE: InitialState = {
  routes: [{ name: 'Home' }, { name: 'ModelSetup' }],
};

export function AppNavigator(): React.JSX.Element {
  const { models } = useServices();
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const language = useStore(localeStore, state => state.language);
  const navigationState = useRef(
    areModelsInstalled(models.getAssets()) ? undefined : MODEL_SETUP_STATE,
  );

  return (
    // A new language remounts the screens, so `getText` needs no subscription.
    <NavigationContainer
      key={language}
      initialState={navigationState.current}
      onStateChange={state => {
        navigationState.current = state;
      }}
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: palette.page },
      }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="ModelSetup" component={ModelSetupScreen} />
        <Stack.Screen name="Recorder" component={RecorderScreen} />
        <Stack.Screen name="Note" component={NoteScreen} />
        <Stack.Screen name="Ask" component={AskScreen} />
        <Stack.Screen name="Dictionary" component={DictionaryScreen} />
        <Stack.Screen name="Prompts" component={PromptsScreen} />
        <Stack.Screen name="Queue" component={QueueScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Storage" component={StorageScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
