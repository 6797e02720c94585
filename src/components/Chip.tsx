/** A small link into a recording, inside a full-size touch target. */
import { View } from 'react-native';
import { AppText } from './AppText';
import type { UserAction } from './toast-store';
import { Touchable } from './Touchable';

interface ChipProps {
  text: string;
  /** Read by screen readers in place of `text`. */
  label?: string;
  /** Without it, the chip is a plain badge. */
  onPress?: UserAction;
}

export function Chip({ text, label, onPress }: ChipProps): React.JSX.Element {
  const badge = (
    <View
      className={`rounded-full px-2.5 py-1.5 ${onPress ? 'bg-highlight' : 'bg-control'}`}
    >
      <AppText
        variant="caption"
        color={onPress ? 'blue' : 'muted'}
        numberOfLines={1}
      >
        {text}
      </AppText>
    </View>
  );
  return onPress ? (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="max-w-full justify-center"
    >
      {badge}
    </Touchable>
  ) : (
    <View className="min-h-12 max-w-full justify-center">{badge}</View>
  );
}
