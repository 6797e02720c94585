import { buildItem } from './item-grounding';
import { carryOverTicks, removeRepeats } from './item-matching';

function createItem(text, fields = {}) {
  return { ...buildItem(text, { startMs: 0, segmentIndex: 0 }), ...fields };
}

test('keeps the more specific of two equivalent items', () => {
  const items = [
    createItem('Send the budget report'),
    createItem('Send budget report', { date: 'Friday' }),
  ];
  expect(removeRepeats(items, 'en')).toEqual([items[1]]);
});

test.each([
  [
    'Send the final budget report to Anna',
    'Send the final budget report to Ben',
  ],
  ['Order 12 blue office chairs', 'Order 20 blue office chairs'],
  ['Buy oat milk', 'Buy oat bread'],
])('keeps both %j and %j', (first, second) => {
  expect(
    removeRepeats([createItem(first), createItem(second)], 'en'),
  ).toHaveLength(2);
});

test('a tick follows a reworded item to its new index', () => {
  const previousItems = [
    createItem('Book the venue', { isDone: true }),
    createItem('Send the report'),
  ];
  const items = [
    createItem('Send the report'),
    createItem('We need to book a venue soon'),
  ];
  expect(
    carryOverTicks(previousItems, items, 'en').map(item => item.isDone),
  ).toEqual([false, true]);
});

test('a tick does not move to a similar item that was open', () => {
  const previousItems = [
    createItem('Buy oat milk', { isDone: true }),
    createItem('Buy oat bread'),
  ];
  expect(
    carryOverTicks(previousItems, [createItem('Buy oat bread')], 'en'),
  ).toMatchObject([{ isDone: false }]);
});
