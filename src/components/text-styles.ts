/** Text styles that NativeWind has no class for. */
import { StyleSheet, type TextStyle } from 'react-native';

const RIGHT_TO_LEFT_START = /^\P{L}*[\u0590-\u08FF]/u;

export const TEXT_STYLES = StyleSheet.create({
  tabularDigits: { fontVariant: ['tabular-nums'] },
  // Android aligns by the text's own direction, and would mirror 'right'.
  rightToLeft: { writingDirection: 'rtl' },
});

/** Lays out the user's text by its first letter, whatever the app's language. */
export function getDirectionStyle(text: string): TextStyle | undefined {
  return RIGHT_TO_LEFT_START.test(text) ? TEXT_STYLES.rightToLeft : undefined;
}
