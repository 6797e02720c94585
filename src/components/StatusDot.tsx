import { View } from 'react-native';
import { AppText } from './AppText';

const DOT_CLASSES = {
  muted: 'bg-muted',
  blue: 'bg-blue',
  green: 'bg-green',
  orange: 'bg-orange',
  red: 'bg-red',
  purple: 'bg-purple',
};

export type StatusColor = keyof typeof DOT_CLASSES;

interface StatusDotProps {
  color: StatusColor;
  label: string;
}

export function StatusDot({ color, label }: StatusDotProps): React.JSX.Element {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View className={`h-2 w-2 rounded-full ${DOT_CLASSES[color]}`} />
      <AppText variant="caption" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
