import { groundActionItems, groundKeyPoints } from './item-grounding';

const PASSAGES = [
  'The report was long last year.',
  'Yeah.',
  'The selling price of the remote',
  'is twenty five euros.',
  'Okay.',
  'Kwame will send the report by Friday.',
  'Right.',
  'Buy oat milk and bread.',
  'Fine.',
  'Priya liked the colour.',
].map((text, segmentIndex) => ({
  text,
  segmentIndex,
  startMs: segmentIndex * 1000,
}));

function groundText(groundItems, text) {
  return groundItems({ text, finishReason: 'stop' }, PASSAGES, 'en');
}

test.each([
  ['- The report is being sent by Kwame on Friday.', 5000],
  ['- The remote sells for 25 euros.', 2000],
])('links %j to %i ms', (text, startMs) => {
  expect(groundText(groundKeyPoints, text)).toMatchObject([{ startMs }]);
});

test.each([
  '- The team discussed the marketing strategy.',
  '- The selling price is 30 euros.',
  '- John will send the report by Friday.',
  '- It is what it is.',
])('drops the unsupported point %j', text => {
  expect(groundText(groundKeyPoints, text)).toEqual([]);
});

test('keeps one pass of a looping list', () => {
  expect(
    groundText(groundKeyPoints, '- Priya liked the colour.\n'.repeat(9)),
  ).toHaveLength(1);
});

test.each([
  ['Kwame', 'on Friday', { owner: 'Kwame', date: 'on Friday' }],
  ['Priya', '2025-03-01', { owner: null, date: null }],
  ['we', 'not specified', { owner: null, date: null }],
  ['N/A', 'N/A', { owner: null, date: null }],
])(
  'keeps owner %j and date %j only if spoken with the task',
  (owner, date, expected) => {
    const text = `- Send the report | Owner: ${owner} | Due: ${date}`;
    expect(groundText(groundActionItems, text)).toMatchObject([expected]);
  },
);

test('accepts a task that was spoken as an imperative', () => {
  expect(groundText(groundActionItems, '- Buy bread')).toMatchObject([
    { segmentIndex: 7 },
  ]);
});

test('drops a task that was made from a plain statement', () => {
  expect(groundText(groundActionItems, '- Review the selling price')).toEqual(
    [],
  );
});
