import fc from 'fast-check';
import { RESPONSE_PREFIX, stripThinking } from './response-text';

test.each([
  ['B', 'B'],
  ['<think>a</think>B', 'B'],
  ['a</think>B', 'B'],
  ['<think>a</think>\n\n<think>b</think>\n\nB\n', 'B'],
  [`${RESPONSE_PREFIX}B`, 'B'],
])('strips thinking from %j', (text, expected) => {
  expect(stripThinking(text)).toBe(expected);
});

test.each(['<think>a', '<think>a</think>B<think>c'])(
  'returns null for the unclosed block in %j',
  text => {
    expect(stripThinking(text)).toBeNull();
  },
);

test('never returns a think tag', () => {
  const fragment = fc.constantFrom('<think>', '</think>', '<', 'think>', 'a');
  fc.assert(
    fc.property(fc.array(fragment), fragments => {
      expect(stripThinking(fragments.join('')) ?? '').not.toMatch(/<\/?think>/);
    }),
  );
});
