/** The latest words of the running recording, or why there are none. */
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { useServices } from '../../../hooks/useServices';
import { getText } from '../../../i18n/text';
import { tokenizeText } from '../../../text/normalizer';
import { joinSentences } from '../../../text/sentences';

const MAX_TOKEN_COUNT = 28;

function truncateStart(text: string): string {
  const tokens = tokenizeText(text);
  return tokens.length > MAX_TOKEN_COUNT
    ? `…${text.slice(tokens.at(-MAX_TOKEN_COUNT)?.start)}`
    : text;
}

interface LiveTextProps {
  noteId: string;
}

export function LiveText({ noteId }: LiveTextProps): React.JSX.Element | null {
  const { liveTranscription, transcripts } = useServices();
  const { status, previewSegments } = useStore(liveTranscription.state);
  const { data: lastSavedSegment } = useQuery({
    queryKey: ['segments', noteId, 'last'],
    queryFn: () => transcripts.findLastSegment(noteId),
  });

  useEffect(() => {
    liveTranscription.isPreviewVisible = true;
    return () => {
      liveTranscription.isPreviewVisible = false;
    };
  }, [liveTranscription]);

  if (status === 'off') {
    return null;
  }
  const segments = lastSavedSegment
    ? [lastSavedSegment, ...previewSegments]
    : previewSegments;
  if (status !== 'active' || segments.length === 0) {
    return (
      <AppText variant="detail" color="muted" className="text-center">
        {getText(`recorder.live.${status}`)}
      </AppText>
    );
  }
  return (
    <AppText className="text-center">
      {truncateStart(joinSentences(segments.map(segment => segment.text)))}
    </AppText>
  );
}
