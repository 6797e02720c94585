import fc from 'fast-check';
import { mapSegmentsToFile } from './window-timeline';

const RANGES = [
  { startMs: 10_000, endMs: 15_000 },
  { startMs: 60_000, endMs: 66_000 },
];

test.each([4700, 5000, 5300])(
  'a boundary at %d ms, between two ranges, leaves out the skipped silence',
  boundaryMs => {
    const [first, second] = mapSegmentsToFile(RANGES, [
      { startMs: 0, endMs: boundaryMs },
      { startMs: boundaryMs, endMs: 11_000 },
    ]);

    expect(first.endMs).toBeLessThanOrEqual(15_000);
    expect(second.startMs).toBeGreaterThanOrEqual(60_000);
  },
);

test('times only increase and stay in the window, whatever the engine returns', () => {
  const offset = fc.integer({ min: -1000, max: 30_000 });

  fc.assert(
    fc.property(
      fc.array(fc.record({ startMs: offset, endMs: offset })),
      segments => {
        const times = [
          10_000,
          ...mapSegmentsToFile(RANGES, segments).flatMap(
            ({ startMs, endMs }) => [startMs, endMs],
          ),
          66_000,
        ];
        expect(times).toEqual(
          [...times].sort((first, second) => first - second),
        );
      },
    ),
  );
});
