import type { ColorToken } from '../theme/palette';
import { Icon, type IconName } from './Icon';
import type { UserAction } from './toast-store';
import { Touchable } from './Touchable';

const FILL_CLASSES = { blue: 'bg-blueFill', red: 'bg-redFill' };
const SOLID_ICONS: readonly IconName[] = ['play', 'pause', 'stop'];

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: UserAction;
  color?: ColorToken;
  fill?: keyof typeof FILL_CLASSES;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  fill,
  disabled,
}: IconButtonProps): React.JSX.Element {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      className={`items-center justify-center rounded-full ${fill ? FILL_CLASSES[fill] : ''}`}
    >
      <Icon
        name={icon}
        color={fill ? 'onFill' : color}
        isFilled={SOLID_ICONS.includes(icon)}
      />
    </Touchable>
  );
}
