import { Fragment } from 'react';
import { AppText } from '../../../components/AppText';
import { getDirectionStyle } from '../../../components/text-styles';
import type { Snippet } from '../../../search/types';

interface SnippetTextProps {
  snippet: Snippet;
}

export function SnippetText({
  snippet: { text, highlights },
}: SnippetTextProps): React.JSX.Element {
  return (
    <AppText
      variant="detail"
      color="muted"
      numberOfLines={2}
      style={getDirectionStyle(text)}
    >
      {highlights.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(highlights[index - 1]?.end ?? 0, start)}
          <AppText variant="label" className="bg-highlight">
            {text.slice(start, end)}
          </AppText>
        </Fragment>
      ))}
      {text.slice(highlights.at(-1)?.end ?? 0)}
    </AppText>
  );
}
