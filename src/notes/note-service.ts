/** Changes to a note that must first stop the work and playback that use it. */
import { removeAudioFile } from '../audio/audio-paths';
import type { PlaybackService } from '../audio/playback-service';
import { AppError } from '../common/app-error';
import type { Device } from '../device/device';
import type { ModelProvider } from '../engines/types';
import type { ExportService } from '../export/export-service';
import type { OutputService } from '../outputs/output-service';
import type { RecordingService } from '../recording/recording-service';
import type { TranscriptionQueue } from '../transcription/transcription-queue';
import type { NoteStore } from './note-store';
import type { TranscriptStore } from './transcript-store';

export interface NoteServiceConfig {
  device: Pick<Device, 'fileSystem'>;
  models: ModelProvider;
  notes: NoteStore;
  transcripts: TranscriptStore;
  recorder: RecordingService;
  playback: PlaybackService;
  transcriptionQueue: TranscriptionQueue;
  outputService: OutputService;
  exportService: ExportService;
}

export class NoteService {
  constructor(private readonly config: NoteServiceConfig) {}

  async deleteNotes(noteIds: readonly string[]): Promise<void> {
    const { device, notes, recorder } = this.config;
    if (noteIds.some(noteId => noteId === recorder.state.getState().noteId)) {
      await recorder.stopRecording('discard');
    }
    // Rows go first: launch cleanup removes a file that a crash leaves behind.
    const audioPaths = await notes.deleteNotes(noteIds);
    for (const noteId of noteIds) {
      await this.cancelNoteWork(noteId);
      await this.config.exportService.removeExportedFiles(noteId);
    }
    for (const audioPath of audioPaths) {
      await removeAudioFile(device.fileSystem, audioPath);
    }
  }

  async transcribeAgain(noteId: string, language: string): Promise<void> {
    const { notes, transcripts, transcriptionQueue, outputService } =
      this.config;
    const note = await notes.getNote(noteId);
    if (note.audioPath === '') {
      throw new AppError('error.audioRemoved');
    }
    if (note.status !== 'transcribed' && note.status !== 'failed') {
      throw new AppError('note.error.notTranscribed');
    }
    if (this.config.models.getModelPath('stt') === null) {
      throw new AppError('error.modelMissing');
    }
    await outputService.cancelNoteWork(noteId);
    await transcripts.resetTranscript(noteId, language);
    transcriptionQueue.prioritizeNote(noteId);
  }

  async removeAudio(noteId: string): Promise<void> {
    const { device, notes, playback } = this.config;
    await playback.closeNote(noteId);
    await removeAudioFile(device.fileSystem, await notes.detachAudio(noteId));
  }

  async cancelNoteWork(noteId: string): Promise<void> {
    const { playback, transcriptionQueue, outputService } = this.config;
    await Promise.all([
      playback.closeNote(noteId),
      transcriptionQueue.interruptNote(noteId),
      outputService.cancelNoteWork(noteId),
    ]);
  }
}
