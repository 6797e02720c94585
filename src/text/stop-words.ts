/** Function words by language, and language detection from them. */
import * as stopword from 'stopword';
import { extractTerms } from './normalizer';
import { findMaximum } from './scoring';

/** Keyed by Whisper code. Detection prefers the earlier language on a tie. */
const LIBRARY_WORDS: Record<string, readonly string[]> = {
  en: stopword.eng,
  de: stopword.deu,
  es: stopword.spa,
  fr: stopword.fra,
  it: stopword.ita,
  pt: stopword.por,
  ru: stopword.rus,
  zh: stopword.zho,
  ja: stopword.jpn,
  ar: stopword.ara,
  hi: stopword.hin,
  bg: stopword.bul,
  ca: stopword.cat,
  cs: stopword.ces,
  da: stopword.dan,
  el: stopword.ell,
  fa: stopword.fas,
  fi: stopword.fin,
  he: stopword.heb,
  hr: stopword.hrv,
  hu: stopword.hun,
  id: stopword.ind,
  ko: stopword.kor,
  ms: stopword.msa,
  nl: stopword.nld,
  no: stopword.nob,
  pl: stopword.pol,
  ro: stopword.ron,
  sk: stopword.slk,
  sv: stopword.swe,
  ta: [],
  th: stopword.tha,
  tl: stopword.tgl,
  tr: stopword.tur,
  uk: stopword.ukr,
  ur: stopword.urd,
  vi: stopword.vie,
};

/** Interrogatives, auxiliaries and fillers that the library's lists lack. */
const ADDED_WORDS: Record<string, string> = {
  en: `when why whom whose does doing done having will shall not no nor so just
    she hers its us mine ours yours theirs myself itself herself yourself
    ourselves themselves s t d m ll re ve don doesn didn isn aren wasn weren
    hasn haven hadn wouldn couldn shouldn again against above below during
    until once down off own few else ever every anything something anyone
    someone please yes yeah yep ok okay oh ah uh um mm hmm huh gonna really
    whether`,
  de: 'äh ähm okay worüber worum wofür womit wovon wozu woran worauf wieviel',
  es: `es son era eran fue fueron ser está están estaba ha han había hay una
    unos unas este esta esto esa yo ellos ellas nosotros cuáles quiénes cuánto
    cuánta cuántos cuántas`,
  fr: 'quand comment pourquoi combien quoi ça elles euh',
  it: 'quando cosa quali',
  pt: 'quando onde qual quais quem quanto quantos quantas é são foi foram era',
  ru: 'почему сколько какие какое каком',
  ar: 'ماذا متى كيف لماذا كم هل هو هي',
  hi: 'क्या कब कहाँ कहां क्यों कैसे कितना कितने',
  nl: 'wanneer waar waarom welke we',
  ko: '언제 언제입니까 언제인가요 언제예요 무엇입니까 뭐',
  ta: 'ஒரு இந்த அந்த இது அது மற்றும் என்று நான் நாம் என்ன எப்போது எங்கே யார் ஏன் எப்படி',
  zh: '何 怎 們 這 麼 誰 幾 嗎 個 為 於 對 說',
};

/** Numerals and nouns on the library's lists, which can be a whole answer. */
const RETAINED_WORDS: Record<string, string> = {
  de: `eins zwei drei vier fünf sechs sieben acht neun zehn elf zwölf zwanzig
    morgen heute ende gott mann mensch menschen mittel ordnung recht startseite`,
  zh: '会 年 月 日 时 分 秒 小 中 地 共',
};

export const STOP_WORD_LANGUAGES = Object.keys(LIBRARY_WORDS);

const stopTermCache = new Map<string, ReadonlySet<string>>();

/** Returns folded terms. An unknown `language` has none. */
export function getStopTerms(language: string): ReadonlySet<string> {
  let stopTerms = stopTermCache.get(language);
  if (!stopTerms) {
    const retainedTerms = extractTerms(RETAINED_WORDS[language] ?? '');
    // The parts of a multi-word entry need not be stop words themselves.
    const libraryTerms = (LIBRARY_WORDS[language] ?? [])
      .map(extractTerms)
      .filter(terms => terms.length === 1)
      .flat()
      .filter(term => !retainedTerms.includes(term));
    stopTerms = new Set([
      ...libraryTerms,
      ...extractTerms(ADDED_WORDS[language] ?? ''),
    ]);
    stopTermCache.set(language, stopTerms);
  }
  return stopTerms;
}

/** Returns the first of `candidates` with the most stop words among `terms`. */
export function detectLanguage(
  terms: readonly string[],
  candidates: readonly string[] = STOP_WORD_LANGUAGES,
): string {
  const language = findMaximum(candidates, candidate => {
    const stopTerms = getStopTerms(candidate);
    return terms.filter(term => stopTerms.has(term)).length;
  });
  return language ?? 'en';
}
