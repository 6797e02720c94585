import { formatBytes, formatClockTime } from './format';
import { de } from './locales/de';
import { en } from './locales/en';
import { applyInterfaceLanguage, getText } from './text';

function listPlaceholdersByKey(catalog) {
  return Object.fromEntries(
    Object.entries(catalog).map(([key, text]) => [
      key,
      (text.match(/\{\w+\}/g) ?? []).sort(),
    ]),
  );
}

afterEach(() => applyInterfaceLanguage('en', 'en-US'));

test('German has the same keys and placeholders as English', () => {
  expect(listPlaceholdersByKey(de)).toEqual(listPlaceholdersByKey(en));
});

test("the user's text is inserted as it is", () => {
  expect(getText('action.deleteNamed', { name: '$& {name}' })).toBe(
    'Delete $& {name}',
  );
});

test.each([
  ['system', 'de-AT', 'Speichern'],
  ['system', 'fr-FR', 'Save'],
  ['en', 'de-DE', 'Save'],
])(
  'preference %s on a %s phone gives %s',
  (preference, systemLocale, expectedText) => {
    applyInterfaceLanguage(preference, systemLocale);

    expect(getText('action.save')).toBe(expectedText);
  },
);

test('sizes follow the locale', () => {
  applyInterfaceLanguage('de', 'en-US');

  expect(formatBytes(2_318_043_235)).toBe('2,32 GB');
});

test.each([
  [59_999, '0:59'],
  [3_600_000, '1:00:00'],
])('%d ms is shown as %s', (durationMs, expectedText) => {
  expect(formatClockTime(durationMs)).toBe(expectedText);
});
