/** A dictionary term or a saved prompt, with its edit and delete actions. */
import { View } from 'react-native';
import { getText } from '../i18n/text';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import type { UserAction } from './toast-store';
import { Touchable } from './Touchable';

interface EntryCardProps {
  title: string;
  detail: string | null;
  onEdit: UserAction;
  onDelete: UserAction;
}

export function EntryCard({
  title,
  detail,
  onEdit,
  onDelete,
}: EntryCardProps): React.JSX.Element {
  return (
    <View className="flex-row items-center rounded-xl bg-card pr-1">
      <Touchable
        accessibilityHint={getText('action.edit')}
        onPress={onEdit}
        className="flex-1 justify-center px-4 py-3"
      >
        <AppText variant="strong">{title}</AppText>
        {detail !== null && (
          <AppText variant="detail" color="muted" numberOfLines={3}>
            {detail}
          </AppText>
        )}
      </Touchable>
      <IconButton
        icon="delete"
        color="red"
        label={getText('action.deleteNamed', { name: title })}
        onPress={onDelete}
      />
    </View>
  );
}
