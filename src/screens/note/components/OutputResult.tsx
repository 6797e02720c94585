/** A finished output as a list of items, rewritten paragraphs, or prose. */
import { ScrollView } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ProseText } from '../../../components/ProseText';
import { StatusDot } from '../../../components/StatusDot';
import { getDirectionStyle } from '../../../components/text-styles';
import { VirtualList } from '../../../components/VirtualList';
import { getText } from '../../../i18n/text';
import { getOutputPlainText } from '../../../outputs/output-text';
import type { Output, RewritePiece } from '../../../outputs/types';
import { OutputItemRow } from './OutputItemRow';

interface OutputResultProps {
  output: Output;
  header: React.JSX.Element;
}

function renderPiece({
  item: piece,
}: {
  item: RewritePiece;
}): React.JSX.Element {
  return (
    <Card className="gap-1">
      {piece.isVerbatim && (
        <StatusDot color="orange" label={getText('note.output.verbatim')} />
      )}
      <AppText selectable style={getDirectionStyle(piece.text)}>
        {piece.text}
      </AppText>
    </Card>
  );
}

export function OutputResult({
  output,
  header,
}: OutputResultProps): React.JSX.Element {
  if (output.items.length > 0) {
    return (
      <VirtualList
        data={output.items}
        keyExtractor={item => item.id}
        estimatedItemSize={80}
        rowGap={8}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <OutputItemRow
            noteId={output.noteId}
            item={item}
            isTask={output.kind === 'actionItems'}
          />
        )}
      />
    );
  }
  if (output.pieces.length > 0) {
    return (
      <VirtualList
        data={output.pieces}
        keyExtractor={(_, index) => String(index)}
        estimatedItemSize={240}
        rowGap={8}
        ListHeaderComponent={header}
        renderItem={renderPiece}
      />
    );
  }
  return (
    <ScrollView contentContainerClassName="px-4 pb-6 pt-3">
      {header}
      <Card>
        <ProseText text={getOutputPlainText(output)} />
      </Card>
    </ScrollView>
  );
}
