import { LANGUAGES } from '../settings/languages';
import { extractContentTerms } from './content-terms';
import { getStopTerms } from './stop-words';

test('every selectable language has stop words', () => {
  expect(LANGUAGES.filter(({ code }) => getStopTerms(code).size === 0)).toEqual(
    [],
  );
});

test.each([
  ['Um, when is the budget?', 'en'],
  ['Wann ist denn das Budget?', 'de'],
  ['Quand est-ce que nous avons le budget ?', null],
])('drops the stop words of "%s"', (text, language) => {
  expect(extractContentTerms(text, language)).toEqual(['budget']);
});

test.each([
  ['en', 'plan plans planned planning'],
  ['en', 'battery batteries'],
  ['en', 'class classes'],
  ['en', 'order orders ordered'],
  ['en', 'speed speeds speeding'],
  ['de', 'Haus Häuser Häusern'],
  ['es', 'factura facturas'],
  ['ru', 'книга книги книгами'],
  ['ar', 'شركة الشركة للشركات'],
  ['hi', 'लड़का लड़के लड़कों'],
  ['ko', '회의는 회의를 회의에서'],
])('gives one stem in %s to "%s"', (language, text) => {
  expect(new Set(extractContentTerms(text, language)).size).toBe(1);
});

test('keeps numbers whole', () => {
  expect(extractContentTerms('12345678 b2b', 'en')).toEqual([
    '12345678',
    'b2b',
  ]);
});

test('pairs Han characters, but not across stop words or punctuation', () => {
  expect(extractContentTerms('预算的钱，花', 'zh')).toEqual([
    '预',
    '预算',
    '算',
    '钱',
    '花',
  ]);
});

test('drops Japanese particles', () => {
  expect(extractContentTerms('メモはどこですか', 'ja')).toEqual(['メモ']);
});
