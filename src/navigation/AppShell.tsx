/** The running app: theme, queries, screens, toasts and dialogs. */
import { QueryClientProvider } from '@tanstack/react-query';
import { colorScheme } from 'nativewind';
import { useEffect, useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { DialogHost } from '../components/dialogs/DialogHost';
import { ToastHost } from '../components/ToastHost';
import {
  createQueryClient,
  refreshQueriesOnChange,
} from '../hooks/query-client';
import { useAppNotices } from '../hooks/useAppNotices';
import { useServices } from '../hooks/useServices';
import { ThemeProvider } from '../theme/ThemeProvider';
import { AppNavigator } from './AppNavigator';

export function AppShell(): React.JSX.Element {
  const { database, settings } = useServices();
  const [queryClient] = useState(createQueryClient);
  const theme = useStore(settings.state, state => state.theme);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = theme === 'system' ? systemScheme : theme;

  useEffect(
    () => refreshQueriesOnChange(queryClient, database),
    [queryClient, database],
  );
  // Makes the keyboard and the system's sheets follow an override.
  useEffect(() => colorScheme.set(theme), [theme]);
  useAppNotices();

  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider scheme={scheme}>
        <StatusBar
          barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
        />
        <AppNavigator />
        <ToastHost />
        <DialogHost />
      </ThemeProvider>
    </QueryClientProvider>
  );
}
