/** Words that shape a question without naming its topic. */
import { extractContentTerms } from '../text/content-terms';
import { extractTerms } from '../text/normalizer';

const ENGLISH_SPEECH_VERBS = `say tell talk speak mention discuss explain
  describe ask think feel decide agree disagree conclude suggest propose
  recommend`;

/**
 * Words for speaking, thinking and deciding, and for a recording itself. People
 * ask "what did we decide about X" although the recording never says "decide".
 */
const FRAMING_WORDS: Record<string, string> = {
  en: `${ENGLISH_SPEECH_VERBS} told spoke thought felt opinion decision happen
    know remember remind summary summarize recap according excerpt note
    recording memo meeting conversation topic`,
  de: `sagen erzählen sprechen gesprochen besprechen besprochen reden geredet
    erwähnen diskutieren erklären fragen gefragt denken denkt gedacht Meinung
    entscheiden beschließen vereinbaren vorschlagen vorgeschlagen passieren
    erinnern fasse Zusammenfassung Notiz Aufnahme Meeting Gespräch Thema`,
  es: 'decir dijo dijimos hablar hablamos mencionar decidir pensar resumen nota reunión',
  fr: 'dire dit parler mentionner discuter décider penser résumer note réunion',
  it: 'dire detto parlato discusso deciso pensa riassumi nota riunione',
  pt: 'dizer disse falar falou mencionar decidir pensa resumo nota reunião',
  ru: 'сказал говорил упомянул обсуждали решили думает заметка встреча',
  zh: '讨论 决定 提到 认为 总结 笔记 会议 时候',
  ja: '話 言 議論 決 要約 メモ 会議',
};

/** Pronouns and adverbs that refer to the previous question, folded. */
const REFERRING_PATTERNS: Record<string, RegExp> = {
  en: /\b(it|its|that|this|those|they|them|their|he|him|his|she|her|else|more)\b| (there|then)$/,
  de: /\b(es|er|sie|ihn|ihm|dort|dazu|dafur|damit|davon|daruber|dabei|danach|noch|mehr)\b| das$/,
  es: /\b(eso|esto|ella|ellos|alli)\b/,
  fr: /\b(ca|cela|ils|elles)\b/,
  it: /\b(questo|quello|lui|lei|loro)\b/,
  pt: /\b(isso|ele|ela|eles)\b/,
  ru: /(^| )(это|он|она|они|там)( |$)/,
  zh: /[它他她那这呢]/,
  ja: /そ [れこの]|彼/,
};

const CONTINUATION_PATTERN =
  /^(and|(what|how) about|und|was ist mit|y|et|e|а|и) /;

const MEETING_PATTERN =
  /meeting|gesprach|reunion|riunione|reuniao|встреч|会 [议議]/;

const SPEAKER_PATTERNS = [
  new RegExp(
    '^(?:what|how|why) (?:did|does|do)(?:n.t)? (?:\\S+ ){1,4}?' +
      `(?=(?:${ENGLISH_SPEECH_VERBS.replace(/\s+/g, '|')})\\b)`,
    'i',
  ),
  /^was (?:sagte?|denkt|dachte|meinte?) (?:\S+ ){1,3}?(?=(?:zu[mr]?|über) )/i,
];

const framingTermCache = new Map<string, ReadonlySet<string>>();

export function getFramingTerms(language: string): ReadonlySet<string> {
  let terms = framingTermCache.get(language);
  if (!terms) {
    terms = new Set(
      extractContentTerms(FRAMING_WORDS[language] ?? '', language),
    );
    framingTermCache.set(language, terms);
  }
  return terms;
}

export function hasBackReference(question: string, language: string): boolean {
  const pattern = REFERRING_PATTERNS[language];
  return pattern?.test(extractTerms(question).join(' ')) ?? false;
}

/** True for openings such as "And on Friday?" and "What about Anna?". */
export function isContinuation(question: string): boolean {
  return CONTINUATION_PATTERN.test(extractTerms(question).join(' '));
}

/** A meeting is the one framing word that can also be a question's topic. */
export function mentionsMeeting(question: string): boolean {
  return MEETING_PATTERN.test(extractTerms(question).join(' '));
}

/** Removes "What did Anna" from "What did Anna say about the budget?". */
export function removeSpeaker(question: string): string {
  return SPEAKER_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, ''),
    question,
  );
}

/** The terms of the capitalized words after the first: names, and German nouns. */
export function extractCapitalizedTerms(
  sentence: string,
  language: string,
): string[] {
  const words = sentence.match(/\s\p{Lu}\p{L}+/gu) ?? [];
  return extractContentTerms(words.join(''), language);
}
