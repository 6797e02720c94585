import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { stripCitationMarkers } from '../../../chat/citation-markers';
import type { Message } from '../../../chat/types';
import { AppText } from '../../../components/AppText';
import { BusyIndicator } from '../../../components/BusyIndicator';
import { getDirectionStyle } from '../../../components/text-styles';
import { TextActions } from '../../../components/TextActions';
import { useServices } from '../../../hooks/useServices';
import { formatDate } from '../../../i18n/format';
import { getText } from '../../../i18n/text';
import { CitationChip } from './CitationChip';

const ROLE_STYLES = {
  user: {
    className: 'self-end rounded-br-sm bg-blueFill',
    textColor: 'onFill',
    detailColor: 'onFill',
  },
  assistant: {
    className: 'self-start rounded-bl-sm bg-card',
    textColor: 'main',
    detailColor: 'muted',
  },
} as const;

type BubbleProps = PropsWithChildren<Pick<Message, 'role' | 'text'>>;

function Bubble({ role, text, children }: BubbleProps): React.JSX.Element {
  const { className, textColor, detailColor } = ROLE_STYLES[role];
  return (
    <View
      testID={`${role}-message`}
      className={`max-w-[85%] rounded-2xl px-3 pt-3 ${className}`}
    >
      <AppText variant="caption" color={detailColor}>
        {getText(role === 'user' ? 'ask.you' : 'app.name')}
      </AppText>
      {text !== '' && (
        <AppText color={textColor} style={getDirectionStyle(text)}>
          {text}
        </AppText>
      )}
      {children}
    </View>
  );
}

export function PendingAnswerBubble(): React.JSX.Element {
  const { phase, text } = useStore(useServices().ask.state);
  return (
    <Bubble role="assistant" text={text}>
      <View className="py-3">
        <BusyIndicator
          label={getText(
            phase === 'searching' ? 'ask.searching' : 'ask.reading',
          )}
        />
      </View>
    </Bubble>
  );
}

interface MessageBubbleProps {
  message: Message;
}

export function MessageBubble({
  message,
}: MessageBubbleProps): React.JSX.Element {
  const { id, role, text, citations, createdAt, language } = message;
  return (
    <Bubble role={role} text={text}>
      <View className="flex-row flex-wrap gap-x-2">
        {citations.map(citation => (
          <CitationChip key={citation.n} citation={citation} />
        ))}
      </View>
      <View className="-mr-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="caption" color={ROLE_STYLES[role].detailColor}>
          {formatDate(new Date(createdAt), 'time')}
        </AppText>
        <TextActions
          id={id}
          language={language}
          color={role === 'user' ? 'onFill' : undefined}
          buildText={() =>
            role === 'user' ? text : stripCitationMarkers(text)
          }
        />
      </View>
    </Bubble>
  );
}
