/** GBNF grammars. Each is finite, so a looping model still has to stop. */

export const MAX_ITEM_LENGTH = 240;
export const MAX_ITEM_COUNT = 10;
export const NO_ACTIONS_RESPONSE = 'NONE';
export const UNKNOWN_FIELD = '?';

const MAX_FIELD_LENGTH = 40;
const MAX_TITLE_LINE_LENGTH = 100;

function buildTextRule(name: string, maxLength: number): string {
  return `${name} ::= [^ \\t\\r\\n|<] [^\\r\\n|<]{0,${maxLength - 1}}`;
}

export function buildKeyPointsGrammar(maxItemCount: number): string {
  return [
    `root ::= item ("\\n" item){0,${maxItemCount - 1}} "\\n"?`,
    'item ::= "- " text',
    buildTextRule('text', MAX_ITEM_LENGTH),
  ].join('\n');
}

export const ACTION_ITEMS_GRAMMAR = [
  `root ::= "${NO_ACTIONS_RESPONSE}" | item ("\\n" item){0,${MAX_ITEM_COUNT - 1}} "\\n"?`,
  'item ::= "- " text "| Owner: " field "| Due: " field',
  buildTextRule('text', MAX_ITEM_LENGTH),
  buildTextRule('field', MAX_FIELD_LENGTH),
].join('\n');

export const TITLE_GRAMMAR = buildTextRule('root', MAX_TITLE_LINE_LENGTH);
