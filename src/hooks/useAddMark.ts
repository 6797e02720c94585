import { showToast } from '../components/toast-store';
import { formatClockTime } from '../i18n/format';
import { getText } from '../i18n/text';
import { useServices } from './useServices';

export function useAddMark(): (
  noteId: string,
  positionMs: number,
) => Promise<void> {
  const { marks } = useServices();
  return async (noteId, positionMs) => {
    await marks.addMark(noteId, positionMs);
    showToast({
      message: getText('mark.added', { time: formatClockTime(positionMs) }),
    });
  };
}
