import { createHash } from 'node:crypto';
import type {
  ModelFile,
  ModelKind,
  ModelPair,
  ModelPairId,
} from '../../src/device/model-catalog';
import { startModelServer, type ModelServer } from '../model-server';
import { createCannedAnswer } from '../stand-ins/canned-answers';
import { CannedGenerator } from '../stand-ins/canned-generator';
import { createCannedOutput } from '../stand-ins/canned-outputs';
import { CannedTranscriber } from '../stand-ins/canned-transcriber';
import { createFfmpegAudioCodec } from '../stand-ins/ffmpeg-audio-codec';
import type { EngineSet } from './types';

const FILE_SIZES = {
  'light-stt': 60_000,
  'light-llm': 140_000,
  'standard-stt': 120_000,
  'standard-llm': 280_000,
};

export interface CannedEngines extends EngineSet {
  transcriber: CannedTranscriber;
  generator: CannedGenerator;
  modelServer: ModelServer;
}

/** Non-repeating bytes, so that a misplaced range fails the checksum. */
function buildFileContent(name: string, sizeBytes: number): Buffer {
  return createHash('shake256', { outputLength: sizeBytes })
    .update(name)
    .digest();
}

export async function startCannedEngines(): Promise<CannedEngines> {
  const contents = Object.fromEntries(
    Object.entries(FILE_SIZES).map(([name, sizeBytes]) => [
      name,
      buildFileContent(name, sizeBytes),
    ]),
  );
  const modelServer = await startModelServer(contents);

  function describeFile(pairId: ModelPairId, kind: ModelKind): ModelFile {
    const fileName = `${pairId}-${kind}` as const;
    return {
      displayName: kind === 'stt' ? 'Canned speech' : 'Canned text',
      license: 'None',
      fileName,
      url: modelServer.getUrl(fileName),
      sizeBytes: FILE_SIZES[fileName],
      sha256: createHash('sha256').update(contents[fileName]!).digest('hex'),
    };
  }

  function describePair(id: ModelPairId): ModelPair {
    return { id, stt: describeFile(id, 'stt'), llm: describeFile(id, 'llm') };
  }

  const transcriber = new CannedTranscriber();
  const generator = new CannedGenerator(
    request => createCannedAnswer(request) ?? createCannedOutput(request),
  );
  return {
    transcriber,
    generator,
    modelServer,
    modelCatalog: [describePair('light'), describePair('standard')],
    loadParts: async () => ({
      transcriber,
      generator,
      audioCodec: createFfmpegAudioCodec(),
    }),
    closeEngineSet: () => modelServer.closeServer(),
  };
}
