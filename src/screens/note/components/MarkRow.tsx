import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../hooks/useServices';
import { formatClockTime } from '../../../i18n/format';
import { getText } from '../../../i18n/text';

interface MarkRowProps {
  noteId: string;
  positionMs: number;
}

export function MarkRow({
  noteId,
  positionMs,
}: MarkRowProps): React.JSX.Element {
  const { marks, playback } = useServices();
  const time = formatClockTime(positionMs);
  return (
    <View className="mt-0.5 flex-row items-center rounded-lg bg-card">
      <Touchable
        onPress={() => playback.playNote(noteId, positionMs)}
        className="flex-1 flex-row items-center gap-2 px-2"
      >
        <Icon name="bookmark" color="orange" size={16} isFilled />
        <AppText variant="label" color="orange" className="shrink">
          {getText('mark.added', { time })}
        </AppText>
      </Touchable>
      <IconButton
        icon="close"
        color="muted"
        label={getText('mark.remove', { time })}
        onPress={() => marks.removeMark(noteId, positionMs)}
      />
    </View>
  );
}
