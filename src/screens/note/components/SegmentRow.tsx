import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import {
  getDirectionStyle,
  TEXT_STYLES,
} from '../../../components/text-styles';
import type { UserAction } from '../../../components/toast-store';
import { Touchable } from '../../../components/Touchable';
import { formatClockTime } from '../../../i18n/format';
import { getText } from '../../../i18n/text';
import type { Segment } from '../../../notes/types';
import { MarkRow } from './MarkRow';

interface SegmentRowProps {
  segment: Segment;
  isCurrent: boolean;
  isEditing: boolean;
  /** The positions marked within this segment. */
  marks: readonly number[];
  onPlay: UserAction;
  onEdit: UserAction | undefined;
}

export function SegmentRow({
  segment,
  isCurrent,
  isEditing,
  marks,
  onPlay,
  onEdit,
}: SegmentRowProps): React.JSX.Element {
  return (
    <View>
      <Touchable
        testID={isCurrent ? 'current-segment' : 'segment'}
        accessibilityHint={getText(isEditing ? 'action.edit' : 'player.play')}
        onPress={isEditing && onEdit ? onEdit : onPlay}
        onLongPress={onEdit}
        className={`flex-row items-center gap-2 rounded-lg px-2 py-2 ${isCurrent ? 'bg-highlight' : 'bg-page'}`}
      >
        <View className="flex-1">
          <AppText
            variant="caption"
            color="blue"
            style={TEXT_STYLES.tabularDigits}
          >
            {formatClockTime(segment.startMs)}
          </AppText>
          <AppText style={getDirectionStyle(segment.text)}>
            {segment.text}
          </AppText>
        </View>
        {isEditing && <Icon name="edit" color="muted" size={18} />}
      </Touchable>
      {marks.map(positionMs => (
        <MarkRow
          key={positionMs}
          noteId={segment.noteId}
          positionMs={positionMs}
        />
      ))}
    </View>
  );
}
