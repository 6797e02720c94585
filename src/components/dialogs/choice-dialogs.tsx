/** Dialogs in which the user picks one answer. */
import { View } from 'react-native';
import { getText } from '../../i18n/text';
import { Button } from '../Button';
import { MenuRow, type MenuRowProps } from '../MenuRow';
import { showDialog } from './dialog-store';
import { DialogCard } from './DialogCard';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export async function confirmAction({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
}: Confirmation): Promise<boolean> {
  const isConfirmed = await showDialog<boolean>(closeDialog => (
    <DialogCard
      title={title}
      message={message}
      closeLabel={cancelLabel}
      action={
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          onPress={() => closeDialog(true)}
        />
      }
    />
  ));
  return isConfirmed === true;
}

/** Runs the chosen row's `onPress` after the menu has closed. */
export async function showMenu(
  title: string,
  rows: readonly MenuRowProps[],
): Promise<void> {
  const chosenRow = await showDialog<MenuRowProps>(closeDialog => (
    <DialogCard title={title}>
      <View>
        {rows.map((row, index) => (
          <MenuRow key={index} {...row} onPress={() => closeDialog(row)} />
        ))}
      </View>
    </DialogCard>
  ));
  await chosenRow?.onPress();
}

export async function showMessage(
  title: string,
  message: string,
): Promise<void> {
  await showDialog(() => (
    <DialogCard
      title={title}
      message={message}
      closeLabel={getText('action.close')}
    />
  ));
}
