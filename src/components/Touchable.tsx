/** The base of every control: role, 48 dp target, pressed state, error report. */
import { Pressable, type PressableProps } from 'react-native';
import { runUserAction, type UserAction } from './toast-store';

export interface TouchableProps extends Omit<
  PressableProps,
  'onPress' | 'onLongPress'
> {
  onPress: UserAction;
  onLongPress?: UserAction;
}

export function Touchable({
  onPress,
  onLongPress,
  disabled,
  className = '',
  ...pressableProps
}: TouchableProps): React.JSX.Element {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => runUserAction(onPress)}
      onLongPress={onLongPress && (() => runUserAction(onLongPress))}
      className={`min-h-12 min-w-12 active:opacity-70 ${disabled ? 'opacity-40' : 'opacity-100'} ${className}`}
      {...pressableProps}
    />
  );
}
