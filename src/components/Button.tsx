import { AppText, type TextColor } from './AppText';
import { Icon, type IconName } from './Icon';
import type { UserAction } from './toast-store';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-blueFill px-6', color: 'onFill' },
  secondary: { className: 'bg-control px-4', color: 'main' },
  destructive: { className: 'bg-redTint px-4', color: 'red' },
  link: { className: 'px-2', color: 'blue' },
} satisfies Record<string, { className: string; color: TextColor }>;

export interface ButtonProps {
  label: string;
  onPress: UserAction;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
}: ButtonProps): React.JSX.Element {
  const { className, color } = VARIANTS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-2xl py-2 ${className}`}
    >
      {icon && <Icon name={icon} color={color} size={18} />}
      <AppText
        variant={variant === 'link' ? 'label' : 'strong'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}
