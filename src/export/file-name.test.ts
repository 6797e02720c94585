import fc from 'fast-check';
import { buildFileName } from './file-name';

test.each([
  ['Q3/Q4: "plan" 🎙️', 'Q3 Q4 plan.md'],
  ['../../notebook.sqlite', 'notebook sqlite.md'],
  ['Réunion #2 100% follow-up', 'Réunion 2 100 follow-up.md'],
  ['预算会议 हिन्दी', '预算会议 हिन्दी.md'],
  ['🎙️', 'Sayleaf.md'],
  ['CON', 'CON_.md'],
])('the title %s gives %s', (title, expected) => {
  expect(buildFileName(title, 'md')).toBe(expected);
});

test('the longest title fits in 255 bytes', () => {
  expect(
    Buffer.byteLength(buildFileName('𠮷'.repeat(200), 'srt')),
  ).toBeLessThanOrEqual(255);
});

test('no title gives a reserved character', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), title => {
      expect(buildFileName(title, 'md')).toMatch(
        /^[^\p{C}/\\:*?"<>|%#.]+\.md$/u,
      );
    }),
  );
});
