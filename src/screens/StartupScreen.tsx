/** Continues the launch screen until the notebook is open, or says why it is not. */
import { useColorScheme, View } from 'react-native';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { LeafMark } from '../components/LeafMark';
import { getText } from '../i18n/text';
import { ThemeProvider } from '../theme/ThemeProvider';

interface StartupScreenProps {
  errorMessage: string | null;
  onRetry(): void;
}

export function StartupScreen({
  errorMessage,
  onRetry,
}: StartupScreenProps): React.JSX.Element {
  return (
    <ThemeProvider scheme={useColorScheme() === 'light' ? 'light' : 'dark'}>
      <View className="flex-1 items-center justify-center bg-page">
        {errorMessage === null ? (
          <LeafMark size={96} />
        ) : (
          <EmptyState title={getText('startup.failed')} hint={errorMessage}>
            <Button label={getText('action.retry')} onPress={onRetry} />
          </EmptyState>
        )}
      </View>
    </ThemeProvider>
  );
}
