import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { LeafMark } from './LeafMark';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  hint?: string;
  /** Replaces the leaf mark. */
  icon?: IconName;
}

export function EmptyState({
  title,
  hint,
  icon,
  children,
}: EmptyStateProps): React.JSX.Element {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-3 px-8 pb-28 pt-6"
    >
      {icon ? (
        <View className="h-24 w-24 items-center justify-center rounded-full bg-card">
          <Icon name={icon} size={44} />
        </View>
      ) : (
        <LeafMark size={96} />
      )}
      <AppText variant="title" className="max-w-full text-center">
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText
          variant="detail"
          color="muted"
          className="max-w-full text-center"
        >
          {hint}
        </AppText>
      )}
      {children}
    </ScrollView>
  );
}
