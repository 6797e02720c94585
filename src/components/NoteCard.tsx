import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SECOND_MS } from '../common/units';
import { formatClockTime, formatDate } from '../i18n/format';
import { getText } from '../i18n/text';
import type { NoteListItem, NoteStatus } from '../notes/types';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { StatusDot, type StatusColor } from './StatusDot';
import { getDirectionStyle } from './text-styles';
import { Touchable, type TouchableProps } from './Touchable';

const STATUS_COLORS: Record<NoteStatus, StatusColor> = {
  recording: 'red',
  saved: 'muted',
  transcribing: 'orange',
  transcribed: 'green',
  failed: 'red',
};

interface NoteCardProps extends PropsWithChildren<
  Omit<TouchableProps, 'children'>
> {
  note: NoteListItem;
  dateStyle: 'time' | 'day' | 'full';
  /** Makes the card a checkbox. */
  isSelected?: boolean;
}

function getPreviewText({ firstLine, status }: NoteListItem): string {
  return firstLine === '' && status === 'transcribed'
    ? getText('note.noSpeech')
    : firstLine;
}

/** `children` replace the first line of the transcript. */
export function NoteCard({
  note,
  dateStyle,
  isSelected,
  children,
  ...touchableProps
}: NoteCardProps): React.JSX.Element {
  const previewText = getPreviewText(note);
  const date = formatDate(new Date(note.createdAt), dateStyle);
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      className={`flex-row items-center gap-3 rounded-xl px-4 py-3 ${isSelected ? 'bg-highlight' : 'bg-card'}`}
      {...touchableProps}
    >
      {isSelected !== undefined && (
        <Icon
          name={isSelected ? 'checked' : 'unchecked'}
          color={isSelected ? 'blue' : 'muted'}
        />
      )}
      <View className="flex-1 gap-1">
        <AppText
          variant="strong"
          numberOfLines={2}
          style={getDirectionStyle(note.title)}
        >
          {note.title}
        </AppText>
        {children ??
          (previewText !== '' && (
            <AppText
              variant="detail"
              color="muted"
              numberOfLines={1}
              style={getDirectionStyle(previewText)}
            >
              {previewText}
            </AppText>
          ))}
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText variant="caption" color="muted">
            {note.status === 'recording'
              ? date
              : `${date} · ${formatClockTime(note.durationSec * SECOND_MS)}`}
          </AppText>
          <StatusDot
            color={STATUS_COLORS[note.status]}
            label={getText(`note.status.${note.status}`)}
          />
        </View>
      </View>
    </Touchable>
  );
}
