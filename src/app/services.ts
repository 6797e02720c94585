/** Constructs each service with its dependencies. Nothing starts here. */
import { AudioFocus } from '../audio/audio-focus';
import { CompressionService } from '../audio/compression-service';
import { ImportService } from '../audio/import-service';
import { PlaybackService } from '../audio/playback-service';
import { BackupService } from '../backup/backup-service';
import { AskService } from '../chat/ask-service';
import { RetrievalService } from '../chat/retrieval-service';
import type { ErrorHandler } from '../common/app-error';
import type { Device } from '../device/device';
import type { SystemInfo } from '../device/system';
import { EngineScheduler } from '../engines/engine-scheduler';
import { ExportService } from '../export/export-service';
import { DownloadService } from '../models/download-service';
import { NoteService } from '../notes/note-service';
import { OutputService } from '../outputs/output-service';
import { RecordingService } from '../recording/recording-service';
import { SearchService } from '../search/search-service';
import { ReadAloudService } from '../speech/read-aloud-service';
import { DictationService } from '../transcription/dictation-service';
import { LivePolicy } from '../transcription/live-policy';
import { LiveTranscriptionService } from '../transcription/live-transcription-service';
import { TranscriptionQueue } from '../transcription/transcription-queue';
import type { Stores } from './stores';

interface ServiceDependencies extends Stores {
  device: Device;
  systemInfo: SystemInfo;
  onError: ErrorHandler;
}

export interface Services extends ServiceDependencies {
  audioFocus: AudioFocus;
  scheduler: EngineScheduler;
  downloads: DownloadService;
  recorder: RecordingService;
  imports: ImportService;
  playback: PlaybackService;
  compression: CompressionService;
  livePolicy: LivePolicy;
  liveTranscription: LiveTranscriptionService;
  transcriptionQueue: TranscriptionQueue;
  dictation: DictationService;
  outputService: OutputService;
  noteService: NoteService;
  search: SearchService;
  retrieval: RetrievalService;
  ask: AskService;
  readAloud: ReadAloudService;
  exportService: ExportService;
  backup: BackupService;
}

export function createServices(dependencies: ServiceDependencies): Services {
  const { device, database } = dependencies;
  const audioFocus = new AudioFocus();
  const scheduler = new EngineScheduler({ ...dependencies, audioFocus });
  const shared = { ...dependencies, audioFocus, scheduler };

  const recorder = new RecordingService(shared);
  const playback = new PlaybackService(shared);
  const livePolicy = new LivePolicy(shared);
  const liveTranscription = new LiveTranscriptionService({
    ...shared,
    recorder,
    policy: livePolicy,
  });
  const transcriptionQueue = new TranscriptionQueue({
    ...shared,
    waitForLiveTranscription: noteId => liveTranscription.waitForNote(noteId),
  });
  const outputService = new OutputService({
    ...shared,
    generator: device.generator,
  });
  const exportService = new ExportService(shared);
  const noteService = new NoteService({
    ...shared,
    exportService,
    recorder,
    playback,
    transcriptionQueue,
    outputService,
  });
  const retrieval = new RetrievalService(shared);
  const backup = new BackupService({
    ...shared,
    cancelNoteWork: noteId => noteService.cancelNoteWork(noteId),
    waitForAudioCleanup: () => dependencies.audioStorage.waitForIdle(),
  });
  const compression = new CompressionService({
    ...shared,
    canReplaceAudio: noteId =>
      backup.state.getState().phase === 'idle' &&
      playback.state.getState().noteId !== noteId,
  });

  return {
    ...shared,
    downloads: new DownloadService(shared),
    recorder,
    imports: new ImportService(shared),
    playback,
    compression,
    livePolicy,
    liveTranscription,
    transcriptionQueue,
    dictation: new DictationService(shared),
    outputService,
    noteService,
    search: new SearchService(database),
    retrieval,
    ask: new AskService({ ...shared, retrieval, generator: device.generator }),
    readAloud: new ReadAloudService(shared),
    exportService,
    backup,
  };
}
