/** The model files that an entry point offers for download. */

export type ModelKind = 'stt' | 'llm';

export interface ModelFile {
  displayName: string;
  license: string;
  fileName: string;
  url: string;
  sizeBytes: number;
  sha256: string;
}

export type ModelPairId = 'light' | 'standard';

export interface ModelPair extends Record<ModelKind, ModelFile> {
  id: ModelPairId;
}

/** Ordered from the smallest pair to the largest. */
export type ModelCatalog = readonly [ModelPair, ...ModelPair[]];
