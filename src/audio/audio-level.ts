const FLOOR_DECIBELS = -60;
const CEILING_DECIBELS = -10;

export function computeRms(samples: ArrayLike<number>): number {
  let sumOfSquares = 0;
  for (let index = 0; index < samples.length; index++) {
    sumOfSquares += (samples[index] ?? 0) ** 2;
  }
  return Math.sqrt(sumOfSquares / Math.max(1, samples.length));
}

/** Maps an RMS level to a bar height from 0 to 1 on a decibel scale. */
export function convertRmsToBarHeight(rms: number): number {
  const decibels = 20 * Math.log10(rms);
  const height =
    (decibels - FLOOR_DECIBELS) / (CEILING_DECIBELS - FLOOR_DECIBELS);
  return Math.max(0, Math.min(1, height));
}
