import fc from 'fast-check';
import { BLOCK_FRAME_COUNT, FRAME_MS } from './speech-map';
import { MAX_WINDOW_MS, planWindow } from './window-planner';
import { sumDurationsMs } from './window-timeline';

/** Each run is [probability, seconds]. */
function buildProbabilities(runs) {
  return runs.flatMap(([probability, seconds]) =>
    Array(Math.round((seconds * 1000) / FRAME_MS)).fill(probability),
  );
}

async function planAllWindows(probabilities) {
  const speechMap = {
    getBlock: async index =>
      probabilities.slice(
        index * BLOCK_FRAME_COUNT,
        (index + 1) * BLOCK_FRAME_COUNT,
      ),
  };
  const plans = [];
  while (!plans.at(-1)?.isAtEndOfFile) {
    plans.push(
      await planWindow(speechMap, {
        startMs: plans.at(-1)?.endMs ?? 0,
        maxWindowMs: MAX_WINDOW_MS,
      }),
    );
  }
  return plans;
}

test('silence gives no ranges', async () => {
  const plans = await planAllWindows(buildProbabilities([[0, 400]]));

  expect(plans.flatMap(plan => plan.ranges)).toEqual([]);
});

test('a single click is not speech', async () => {
  const [plan] = await planAllWindows(
    buildProbabilities([
      [0, 2],
      [0.9, 0.06],
      [0, 2],
    ]),
  );

  expect(plan.ranges).toEqual([]);
});

test('speech across 30 s is cut at the pause before it', async () => {
  const [plan] = await planAllWindows(
    buildProbabilities([
      [1, 26],
      [0, 0.4],
      [1, 10],
    ]),
  );

  expect(plan.endMs).toBeGreaterThan(26_000);
  expect(plan.endMs).toBeLessThan(26_400);
});

test('sentences separated by long silence share one window', async () => {
  const plans = await planAllWindows(
    buildProbabilities([
      [0, 40],
      [1, 5],
      [0, 30],
      [1, 5],
    ]),
  );

  expect(
    plans.map(plan =>
      plan.ranges.map(range => Math.round(range.startMs / 1000)),
    ),
  ).toEqual([[40, 75]]);
});

describe('for any audio', () => {
  const run = fc.tuple(
    fc.constantFrom(0, 0.2, 0.95),
    fc.constantFrom(0.4, 0.7, 1.5, 4, 13, 45, 130),
  );
  const probabilitiesArbitrary = fc
    .array(run, { maxLength: 14 })
    .map(buildProbabilities);

  function assertForAnyAudio(checkPlans) {
    return fc.assert(
      fc.asyncProperty(probabilitiesArbitrary, async probabilities =>
        checkPlans(await planAllWindows(probabilities), probabilities),
      ),
    );
  }

  test('no window exceeds 30 s', () =>
    assertForAnyAudio(plans => {
      expect(
        plans.filter(plan => sumDurationsMs(plan.ranges) > 30_000),
      ).toEqual([]);
    }));

  test('every speech frame is in exactly one range', () =>
    assertForAnyAudio((plans, probabilities) => {
      const ranges = plans.flatMap(plan => plan.ranges);
      const misplacedFrame = probabilities.findIndex(
        (probability, frame) =>
          probability > 0.5 &&
          ranges.filter(
            ({ startMs, endMs }) =>
              startMs <= frame * FRAME_MS && frame * FRAME_MS < endMs,
          ).length !== 1,
      );
      expect(misplacedFrame).toBe(-1);
    }));
});
