/** Captures every screen state, then joins five of them into the README's strip. */
import { execFileSync } from 'node:child_process';

const STRIP_STATES = [
  'dark/home',
  'dark/recorder',
  'light/note',
  'light/output-action-items',
  'dark/ask',
];
const GAP_WIDTH = 16;

execFileSync(
  'npx',
  ['playwright', 'test', '--project=canned', 'screens.spec'],
  { stdio: 'inherit' },
);

const inputArgs = STRIP_STATES.flatMap(state => [
  '-i',
  `build/screenshots/${state}.png`,
]);
const padFilters = STRIP_STATES.map(
  (_, index) =>
    `[${index}]format=rgba,pad=iw+${GAP_WIDTH}:ih:${GAP_WIDTH / 2}:0:color=black@0[padded${index}];`,
);
const stackFilter = `${STRIP_STATES.map((_, index) => `[padded${index}]`).join('')}hstack=${STRIP_STATES.length}`;
execFileSync('ffmpeg', [
  '-v',
  'error',
  '-y',
  ...inputArgs,
  '-filter_complex',
  padFilters.join('') + stackFilter,
  'docs/screenshots.png',
]);
