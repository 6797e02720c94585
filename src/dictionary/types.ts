export interface TermContent {
  /** The exact spelling that transcripts should use. */
  term: string;
  /** What the transcriber writes instead. Commas separate alternatives. */
  soundsLike: string | null;
}

export interface DictionaryTerm extends TermContent {
  id: string;
  createdAt: string;
}
