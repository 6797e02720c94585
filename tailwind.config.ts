import type { Config } from 'tailwindcss';
import { PALETTES } from './src/theme/palette';

const SPACING_STEPS = [
  0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 8, 10, 12, 14, 16, 20, 24, 28, 32, 36,
  40, 72,
];

export default {
  content: ['./App.tsx', './src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  // Tokens switch through CSS variables, so the `dark:` variant is unused.
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(PALETTES.dark).map(token => [token, `var(--${token})`]),
      ),
      // In px, because the system's text size scales text but not spacing.
      spacing: Object.fromEntries(
        SPACING_STEPS.map(step => [step, `${step * 4}px`]),
      ),
    },
  },
} satisfies Config;
