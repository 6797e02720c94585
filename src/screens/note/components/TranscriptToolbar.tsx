import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { TextActions } from '../../../components/TextActions';
import { getText } from '../../../i18n/text';
import type { Note, Segment } from '../../../notes/types';
import { joinSentences } from '../../../text/sentences';

interface TranscriptToolbarProps {
  note: Note;
  segments: readonly Segment[];
  isEditing: boolean;
  onEditingChange(isEditing: boolean): void;
}

export function TranscriptToolbar({
  note,
  segments,
  isEditing,
  onEditingChange,
}: TranscriptToolbarProps): React.JSX.Element {
  return (
    <View className="flex-row flex-wrap items-center justify-between px-4">
      <Button
        variant="link"
        icon={isEditing ? 'check' : 'edit'}
        label={getText(isEditing ? 'action.done' : 'action.edit')}
        onPress={() => onEditingChange(!isEditing)}
      />
      {isEditing ? (
        <AppText variant="detail" color="muted">
          {getText('note.edit.hint')}
        </AppText>
      ) : (
        <TextActions
          id={note.id}
          language={note.language}
          buildText={() => joinSentences(segments.map(segment => segment.text))}
        />
      )}
    </View>
  );
}
