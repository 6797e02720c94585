import { useNavigation } from '@react-navigation/native';
import type { RouteParams } from '../navigation/routes';
import type { Note } from '../notes/types';
import { useServices } from './useServices';

type NoteLocation = Omit<RouteParams['Note'], 'noteId'>;

/** Opens a note, or the Recorder if that note is being recorded. */
export function useOpenNote(): (
  noteId: Note['id'],
  location?: NoteLocation,
) => void {
  const navigation = useNavigation();
  const { recorder } = useServices();
  return (noteId, location) => {
    if (recorder.state.getState().noteId === noteId) {
      navigation.navigate('Recorder', undefined, { pop: true });
    } else {
      navigation.navigate('Note', { noteId, ...location });
    }
  };
}
