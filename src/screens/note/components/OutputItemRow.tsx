/** A key point or an action item, with the chip that plays its source. */
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { getDirectionStyle } from '../../../components/text-styles';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../hooks/useServices';
import { formatClockTime } from '../../../i18n/format';
import { getText } from '../../../i18n/text';
import type { OutputItem } from '../../../outputs/types';

interface OutputItemRowProps {
  noteId: string;
  item: OutputItem;
  isTask: boolean;
}

export function OutputItemRow({
  noteId,
  item,
  isTask,
}: OutputItemRowProps): React.JSX.Element {
  const { outputs, playback } = useServices();
  const time = formatClockTime(item.startMs);
  const details = [
    item.owner,
    item.date,
    item.isMarked ? getText('mark.covered') : null,
  ].filter(detail => detail !== null);
  const content = (
    <View className="flex-1 py-3">
      <AppText
        color={item.isDone ? 'muted' : 'main'}
        className={item.isDone ? 'line-through' : ''}
        style={getDirectionStyle(item.text)}
      >
        {item.text}
      </AppText>
      {details.length > 0 && (
        <AppText variant="caption" color={item.isMarked ? 'orange' : 'muted'}>
          {details.join(' · ')}
        </AppText>
      )}
    </View>
  );

  return (
    <View
      testID="output-item"
      className="flex-row items-center gap-3 rounded-xl bg-card px-3"
    >
      {isTask ? (
        <Touchable
          role="checkbox"
          aria-checked={item.isDone}
          onPress={() => outputs.setItemDone(noteId, item.id, !item.isDone)}
          className="flex-1 flex-row items-center gap-3"
        >
          <Icon
            name={item.isDone ? 'checked' : 'unchecked'}
            color={item.isDone ? 'green' : 'muted'}
          />
          {content}
        </Touchable>
      ) : (
        <>
          <View className="h-1.5 w-1.5 rounded-full bg-blue" />
          {content}
        </>
      )}
      <Chip
        text={time}
        label={getText('player.playFrom', { time })}
        onPress={() => playback.playNote(noteId, item.startMs)}
      />
    </View>
  );
}
