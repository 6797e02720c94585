/** Finds names by capitalization. Scripts without case have none. */
import { tokenizeText } from '../text/normalizer';
import { splitSentences } from '../text/sentences';
import { getStopTerms } from '../text/stop-words';

export interface CapitalizedWord {
  /** Folded by `foldText`. */
  term: string;
  /** False when grammar explains the capital, as at the start of a sentence. */
  isName: boolean;
}

const NAME_LIKE_STOP_TERMS = ['will', 'may', 'don'];
const NON_NAME_PATTERN = /^(?:[AP]M|Alright)$/;
const CLAUSE_START_PATTERN = /(?:^|[:"“„«(–—])[^\p{L}\p{N}]*$/u;

// What follows a person's name at the start of an English sentence.
const PERSON_PREDICATE_PATTERN =
  /^(?: \p{Lu}\p{L}+)*(?:['’]ll| (?:will|should|said|says|asked|told|wants|thinks|needs|agreed|decided|promised|suggested|proposed|mentioned|called|sent|and I|has to|is going to))\b/u;
const ENGLISH_COMMON_NOUN_PATTERN =
  /(?:s|ing|ion|ment|ly|one|body)$|^(?:speaker|team|group|staff|work|user)$/;

// German capitalizes every noun. Common nouns mostly have a determiner.
const GERMAN_DETERMINER_PATTERN =
  /(?:^|\s)(?:d(?:e[mnrs]|ie|as)|(?:[kmds]?ein|ihr|unser|eur|dies|jed|all|viel)(?:e[mnrs]?)?|[ai]m|ins|zu[mr]|vom|beim|\S*\d)(?: \p{L}+e[mnrs]?)* $/iu;
const GERMAN_COMMON_NOUN_PATTERN =
  /(?:ung|heit|keit|schaft|ion|tat|nis)(?:en|se)?$/;
const GERMAN_CALENDAR_PATTERN =
  /^(?:(?:mon|diens|donners|frei|sams|sonn)tag|mittwoch|januar|februar|marz|april|mai|ju[nl]i|august|(?:septem|okto|novem|dezem)ber)$/;

function isGermanName(term: string, textBefore: string): boolean {
  return (
    GERMAN_CALENDAR_PATTERN.test(term) ||
    !(
      GERMAN_COMMON_NOUN_PATTERN.test(term) ||
      GERMAN_DETERMINER_PATTERN.test(textBefore)
    )
  );
}

function listInSentence(sentence: string, language: string): CapitalizedWord[] {
  const stopTerms = getStopTerms(language);
  return tokenizeText(sentence).flatMap(({ term, start, end }) => {
    const word = sentence.slice(start, end);
    if (
      word.length < 2 ||
      !/\p{Lu}/u.test(word) ||
      NON_NAME_PATTERN.test(word)
    ) {
      return [];
    }
    const textBefore = sentence.slice(0, start);
    const startsClause = CLAUSE_START_PATTERN.test(textBefore);
    if (stopTerms.has(term)) {
      return !startsClause && NAME_LIKE_STOP_TERMS.includes(term)
        ? [{ term, isName: true }]
        : [];
    }
    if (/.\p{Lu}/u.test(word)) {
      return [{ term, isName: true }];
    }
    const isName = startsClause
      ? language === 'en' &&
        PERSON_PREDICATE_PATTERN.test(sentence.slice(end)) &&
        !ENGLISH_COMMON_NOUN_PATTERN.test(term)
      : language !== 'de' || isGermanName(term, textBefore);
    return [{ term, isName }];
  });
}

/** Omits function words and single letters. */
export function listCapitalizedWords(
  text: string,
  language: string,
): CapitalizedWord[] {
  return splitSentences(text).flatMap(sentence =>
    listInSentence(sentence, language),
  );
}

/** Returns each word of each name, folded. */
export function extractNames(text: string, language: string): string[] {
  return listCapitalizedWords(text, language)
    .filter(word => word.isName)
    .map(word => word.term);
}
