/** Renders generated Markdown. Images, links and HTML stay plain text. */
import { memo, useMemo } from 'react';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { usePalette } from '../theme/ThemeProvider';
import { getDirectionStyle } from './text-styles';

// An allowlist: the default preset would fetch remote images without a tap.
const PARSER = MarkdownIt('zero').enable([
  'emphasis',
  'heading',
  'list',
  'newline',
  'escape',
]);

const HEADING_STYLE = {
  fontSize: 17,
  fontWeight: '700',
  marginTop: 8,
} as const;
const HEADING_STYLES = Object.fromEntries(
  [1, 2, 3, 4, 5, 6].map(level => [`heading${level}`, HEADING_STYLE]),
);

interface ProseTextProps {
  text: string;
}

export const ProseText = memo(function ProseTextContent({
  text,
}: ProseTextProps): React.JSX.Element {
  const color = usePalette().main;
  const directionStyle = getDirectionStyle(text);
  const style = useMemo(
    () => ({
      ...HEADING_STYLES,
      body: { color, fontSize: 16, lineHeight: 24 },
      paragraph: { marginTop: 4, marginBottom: 4 },
      textgroup: { flex: 1, ...directionStyle },
    }),
    [color, directionStyle],
  );
  return (
    <Markdown markdownit={PARSER} style={style}>
      {text}
    </Markdown>
  );
});
