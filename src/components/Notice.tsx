/** A message that stays on screen, with the action that resolves it. */
import { View } from 'react-native';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

const TONES = {
  info: { color: 'blue', icon: 'info' },
  warning: { color: 'orange', icon: 'alert' },
  error: { color: 'red', icon: 'alert' },
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  message: string;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function Notice({
  tone,
  message,
  icon,
  action,
}: NoticeProps): React.JSX.Element {
  return (
    <View
      role={tone === 'info' ? undefined : 'alert'}
      className="rounded-xl bg-card px-4"
    >
      <View
        className={`flex-row items-center gap-3 ${action ? 'pt-3' : 'py-3'}`}
      >
        <Icon
          name={icon ?? TONES[tone].icon}
          color={TONES[tone].color}
          size={20}
        />
        <AppText variant="detail" className="flex-1">
          {message}
        </AppText>
      </View>
      {action && (
        <View className="items-end">
          <Button variant="link" {...action} />
        </View>
      )}
    </View>
  );
}
