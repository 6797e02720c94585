import fc from 'fast-check';
import {
  formatMarker,
  listMarkerNumbers,
  moveMarkersIntoSentences,
  stripCitationMarkers,
} from './citation-markers';

test.each([
  ['Yes [1][3].', [1, 3]],
  ['Yes [1, 12].', [1, 12]],
  ['Yes [Source 2].', [2]],
  ['是【2】。', [2]],
  ['Room 4 [sic].', []],
])('reads the numbers in %s', (text, expected) => {
  expect(listMarkerNumbers(text)).toEqual(expected);
});

test('moves markers that follow a full stop before it', () => {
  expect(moveMarkersIntoSentences('One. [1] Two.[2][3]')).toBe(
    'One [1]. Two[2][3].',
  );
});

test('stripping removes exactly the formatted markers', () => {
  const texts = fc.string().filter(text => !text.includes('['));
  fc.assert(
    fc.property(texts, fc.array(fc.nat()), (text, numbers) => {
      const marked = [text, ...numbers.map(formatMarker)].join(' ');
      expect(stripCitationMarkers(marked)).toBe(text.trim());
    }),
  );
});
