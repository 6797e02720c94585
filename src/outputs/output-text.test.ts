import { buildListContent, getOutputPlainText } from './output-text';

const OUTPUT = {
  kind: 'actionItems',
  hasResult: true,
  ...buildListContent([
    { text: 'Send the report', owner: 'Kwame', date: 'Friday', isDone: true },
    { text: 'Anna books the venue', owner: 'Anna', date: null, isDone: false },
  ]),
};

test('shows ticks, and details that the item does not state', () => {
  expect(getOutputPlainText(OUTPUT)).toBe(
    '☑ Send the report (Kwame, Friday)\n☐ Anna books the venue',
  );
});

test('omits symbols from text for speech', () => {
  expect(getOutputPlainText(OUTPUT, 'speech')).toBe(
    'Send the report (Kwame, Friday)\nAnna books the venue',
  );
});
