/**
 * Approximate pronunciation of a romanized name. Soundex and Metaphone drop
 * vowels, which would make "Tim" equal "Tom" and "Maria" equal "Mario".
 */

/** Applied in order. "X" stands for the sounds of "sh" and "ch". */
const SOUND_RULES: readonly (readonly [RegExp, string])[] = [
  [/^x/, 'X'],
  [/x/g, 'ks'],
  [/ch(?=[lr])/g, 'k'],
  [/t?sch|t?ch|sh|cz|sz/g, 'X'],
  [/ph/g, 'f'],
  [/c(?=[eiy])/g, 's'],
  [/qu/g, 'kv'],
  [/[cq]/g, 'k'],
  [/dg|dj|zh|g(?=eo)|gi(?=[aou])/g, 'j'],
  [/igh/g, 'i'],
  [/([eo])v$/, '$1f'],
  [/dt/g, 't'],
  [/z/g, 's'],
  [/([^aeiouy])h|h(?![aeiouy])/g, '$1'],
  [/[ae][iy](?![aeiou])/g, 'e'],
  [/ee|ea|ie|y/g, 'i'],
  [/oo|ou/g, 'u'],
  [/ow$/, 'o'],
  [/w/g, 'v'],
  [/e$/, 'i'],
  [/(.)\1+/g, '$1'],
];
// In a short word the "e" changes the vowel, as in "Jan" and "Jane".
const SILENT_E_PATTERN = /.{4}[^aeiouy]e$/;
const VOICELESS_CONSONANTS: Record<string, string> = {
  b: 'p',
  d: 't',
  g: 'k',
  j: 'X',
  v: 'f',
};

/** One key for each reading of a final "e": as in "Kwame", and as in "Louise". */
export type SoundKeys = readonly [sounded: string, silent: string];

function applySoundRules(spelling: string): string {
  return SOUND_RULES.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    spelling,
  );
}

function joinKeys(left: string, right: string): string {
  return left + (left.at(-1) === right[0] ? right.slice(1) : right);
}

/** `spelling` is one word, folded by `foldText`. */
export function getSoundKeys(spelling: string): SoundKeys {
  const sounded = applySoundRules(spelling);
  return [
    sounded,
    SILENT_E_PATTERN.test(spelling) ? sounded.slice(0, -1) : sounded,
  ];
}

export function joinSoundKeys(left: SoundKeys, right: SoundKeys): SoundKeys {
  return [joinKeys(left[0], right[0]), joinKeys(left[1], right[1])];
}

/** Drops vowels and voicing, which a transcriber confuses most often. */
export function getConsonantKey(soundKey: string): string {
  return soundKey.replace(
    /[aeioubdgjv]/g,
    letter => VOICELESS_CONSONANTS[letter] ?? '',
  );
}
