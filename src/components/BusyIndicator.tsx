import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '../theme/ThemeProvider';
import { AppText } from './AppText';

interface BusyIndicatorProps {
  label: string;
}

export function BusyIndicator({
  label,
}: BusyIndicatorProps): React.JSX.Element {
  return (
    <View className="shrink flex-row items-center gap-2">
      <ActivityIndicator color={usePalette().blue} aria-hidden />
      <AppText variant="detail" color="muted" className="shrink">
        {label}
      </AppText>
    </View>
  );
}
