/** Edits one segment, then offers to apply a corrected name everywhere. */
import { confirmAction } from '../../../components/dialogs/choice-dialogs';
import { showForm } from '../../../components/dialogs/FormDialog';
import {
  buildCorrectionEdits,
  detectNameCorrection,
  type NameCorrection,
} from '../../../dictionary/name-correction';
import { getUniqueKey } from '../../../dictionary/term-input';
import { useServices } from '../../../hooks/useServices';
import { getText } from '../../../i18n/text';
import type { Segment } from '../../../notes/types';

export function useSegmentEditor(
  noteId: string,
): (segment: Segment) => Promise<void> {
  const { transcripts, dictionary } = useServices();

  async function offerCorrection(correction: NameCorrection): Promise<void> {
    const { term, heardText } = correction;
    const edits = buildCorrectionEdits(
      await transcripts.listSegments(noteId),
      correction,
    );
    const terms = await dictionary.listTerms();
    const isNewTerm = !terms.some(
      entry => getUniqueKey(entry.term) === getUniqueKey(term),
    );
    const effects = [
      ...(isNewTerm ? [getText('note.correction.add')] : []),
      ...(edits.length > 0
        ? [getText('note.correction.fix', { heardText })]
        : []),
    ];
    const isAccepted =
      effects.length > 0 &&
      (await confirmAction({
        title: getText('note.correction.title', { term }),
        message: effects.join(' '),
        confirmLabel: getText('note.correction.confirm'),
        cancelLabel: getText('note.correction.decline'),
      }));
    if (isAccepted && edits.length > 0) {
      await transcripts.editSegments(noteId, edits);
    }
    if (isAccepted && isNewTerm) {
      // No hint: `heardText` can be an ordinary word, which a hint would always replace.
      await dictionary.addTerm({ term });
    }
  }

  return async segment => {
    const values = await showForm({
      title: getText('note.edit.title'),
      fields: { text: { label: getText('note.edit.label'), multiline: true } },
      initialValues: { text: segment.text },
      onSubmit: async ({ text }) => {
        if (text !== segment.text) {
          await transcripts.editSegments(noteId, [
            { index: segment.index, text },
          ]);
        }
      },
    });
    const correction =
      values &&
      detectNameCorrection(segment.text, values.text, segment.language);
    if (correction) {
      await offerCorrection(correction);
    }
  };
}
