import { AppText } from '../../../components/AppText';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { SECOND_MS } from '../../../common/units';
import { formatClockTime, formatDate } from '../../../i18n/format';
import { getText } from '../../../i18n/text';
import type { Note } from '../../../notes/types';
import { useNoteActions } from '../hooks/useNoteActions';

interface NoteHeaderProps {
  note: Note;
}

export function NoteHeader({ note }: NoteHeaderProps): React.JSX.Element {
  const { renameNote, showNoteMenu } = useNoteActions(note);
  return (
    <Header
      title={
        <Touchable
          accessibilityHint={getText('action.rename')}
          onPress={renameNote}
          className="justify-center"
        >
          <AppText variant="title" numberOfLines={2}>
            {note.title}
          </AppText>
          <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.5}>
            {`${formatDate(new Date(note.createdAt), 'full')} · ${formatClockTime(note.durationSec * SECOND_MS)}`}
          </AppText>
        </Touchable>
      }
    >
      <IconButton
        icon="more"
        label={getText('note.menu')}
        onPress={showNoteMenu}
      />
    </Header>
  );
}
