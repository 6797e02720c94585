/** The recorder's state machine. Commands run one at a time, in order. */
import { createStore } from 'zustand/vanilla';
import type { AudioFocus, AudioFocusHolder } from '../audio/audio-focus';
import { computeRms, convertRmsToBarHeight } from '../audio/audio-level';
import { buildAudioPath, resolveDataPath } from '../audio/audio-paths';
import { convertMsToSamples, convertSamplesToMs } from '../audio/wav-format';
import { WavWriter } from '../audio/wav-writer';
import { AppError, type ErrorHandler } from '../common/app-error';
import { Emitter } from '../common/emitter';
import { createId } from '../common/records';
import { SerialQueue } from '../common/serial-queue';
import { SECOND_MS } from '../common/units';
import type { Device } from '../device/device';
import { getText } from '../i18n/text';
import { buildNote } from '../notes/note-rows';
import type { NoteStore } from '../notes/note-store';
import type { Note, RecordingMode } from '../notes/types';
import type { SettingsStore } from '../settings/settings-store';
import { InputMonitor } from './input-monitor';
import {
  computeRecordableMs,
  isNearTimeLimit,
  LOW_STORAGE_BYTES,
  TIME_LIMIT_MS,
} from './recording-limits';
import { deleteRecording, saveRecording } from './recording-storage';
import type {
  RecordingOutcome,
  RecordingState,
  StartResult,
  StopReason,
} from './types';

const LEVEL_HISTORY_LENGTH = 120;
const STORAGE_CHECK_INTERVAL_MS = 10 * SECOND_MS;

const IDLE_STATE: Omit<RecordingState, 'mode'> = {
  phase: 'idle',
  noteId: null,
  durationMs: 0,
  levels: [],
  isInterrupted: false,
  isInputSilent: false,
};

export interface RecordingServiceConfig {
  device: Pick<Device, 'microphone' | 'fileSystem' | 'binaryFiles'>;
  notes: NoteStore;
  settings: SettingsStore;
  audioFocus: AudioFocus;
  onError: ErrorHandler;
}

interface Session {
  note: Note;
  writer: WavWriter;
  sampleCount: number;
  nextStorageCheckMs: number;
}

function throwMicrophoneBusy(): never {
  throw new AppError('recorder.error.microphoneBusy');
}

export class RecordingService {
  readonly state = createStore<RecordingState>(() => ({
    ...IDLE_STATE,
    mode: 'quick',
  }));
  readonly outcomes = new Emitter<RecordingOutcome>();
  private session: Session | null = null;
  private readonly commands = new SerialQueue();
  private readonly focusHolder: AudioFocusHolder = {};
  private readonly inputMonitor = new InputMonitor(() =>
    this.state.setState({ isInputSilent: true }),
  );

  constructor(private readonly config: RecordingServiceConfig) {}

  startRecording({ acceptLowStorage = false } = {}): Promise<StartResult> {
    const { microphone, fileSystem } = this.config.device;
    return this.commands.runTask<StartResult>(async () => {
      if (this.session) {
        return { type: 'started' };
      }
      const [isGranted, freeBytes] = await Promise.all([
        microphone.requestPermission(),
        fileSystem.getFreeBytes(),
      ]);
      if (!isGranted) {
        return { type: 'permissionDenied' };
      }
      const recordableMs = computeRecordableMs(freeBytes);
      if (
        recordableMs === 0 ||
        (freeBytes < LOW_STORAGE_BYTES && !acceptLowStorage)
      ) {
        return { type: 'lowStorage', freeBytes, recordableMs };
      }
      await this.openSession();
      return { type: 'started' };
    });
  }

  pauseRecording(): Promise<void> {
    return this.commands.runTask(async () => {
      if (this.state.getState().phase === 'recording') {
        await this.config.device.microphone.pauseCapture();
        this.enterPausedPhase(false);
      }
    });
  }

  resumeRecording(): Promise<void> {
    return this.commands.runTask(async () => {
      if (this.state.getState().phase === 'paused') {
        await this.config.device.microphone
          .resumeCapture()
          .catch(throwMicrophoneBusy);
        this.enterRecordingPhase();
      }
    });
  }

  /** Also becomes the mode of the next recording. */
  changeMode(mode: RecordingMode): Promise<void> {
    return this.commands.runTask(async () => {
      if (
        mode === 'quick' &&
        isNearTimeLimit(mode, this.state.getState().durationMs)
      ) {
        throw new AppError('recorder.error.tooLongForQuick');
      }
      this.state.setState({ mode });
      await this.config.settings.updateSettings({ recordingMode: mode });
      if (this.session) {
        await this.config.notes.updateNote(this.session.note.id, { mode });
      }
    });
  }

  /** Resolves null when no recording was running. */
  stopRecording(reason: StopReason = 'user'): Promise<RecordingOutcome | null> {
    return this.commands.runTask(async () => {
      if (!this.session) {
        return null;
      }
      const noteId = this.session.note.id;
      const outcome = await this.closeSession(
        this.session,
        reason !== 'discard',
      ).then<RecordingOutcome, RecordingOutcome>(
        isSaved => ({ reason, noteId, isSaved }),
        // The audio is on disk, and `recoverRecordings` saves the note later.
        () => ({ reason: 'saveFailed', noteId, isSaved: false }),
      );
      this.outcomes.emitEvent(outcome);
      return outcome;
    });
  }

  /** Saves the notes that a crash or a failed save left in 'recording' status. */
  recoverRecordings(): Promise<void> {
    return this.commands.runTask(async () => {
      for (const note of await this.config.notes.listNotesByStatus([
        'recording',
      ])) {
        if (note.id !== this.session?.note.id) {
          await saveRecording(this.config, note);
        }
      }
    });
  }

  waitForCommands(): Promise<void> {
    return this.commands.waitForIdle();
  }

  private async openSession(): Promise<void> {
    const { device, notes, settings, audioFocus } = this.config;
    await audioFocus.acquireFocus(this.focusHolder);
    const id = createId();
    const mode = settings.getSettings().recordingMode;
    const note = buildNote({
      id,
      title: getText('recorder.defaultTitle'),
      source: 'record',
      status: 'recording',
      mode,
      audioPath: buildAudioPath(id, 'wav'),
    });
    const path = resolveDataPath(device.fileSystem, note.audioPath);
    const session: Session = {
      note,
      writer: new WavWriter(device, path, () =>
        this.stopAutomatically(session, 'storageFull'),
      ),
      sampleCount: 0,
      nextStorageCheckMs: STORAGE_CHECK_INTERVAL_MS,
    };
    this.session = session;
    this.state.setState({ phase: 'starting', mode });

    try {
      // Capture starts first, so a busy database cannot cost the first word.
      await device.microphone
        .startCapture({
          onSamples: samples => this.handleSamples(session, samples),
          onInterruption: () => this.handleInterruption(),
        })
        .catch(throwMicrophoneBusy);
      await notes.insertNote(note);
    } catch (error) {
      await this.closeSession(session, false);
      throw error;
    }
    this.state.setState({ noteId: id });
    this.enterRecordingPhase();
  }

  /** Returns whether the note was saved. */
  private async closeSession(
    session: Session,
    shouldSave: boolean,
  ): Promise<boolean> {
    this.inputMonitor.stopMonitoring();
    this.state.setState({ phase: 'stopping' });
    try {
      // A microphone that fails to stop must not keep the note from being saved.
      await this.config.device.microphone
        .stopCapture()
        .catch(this.config.onError);
      this.session = null;
      await session.writer.flushWrites();
      if (shouldSave) {
        return await saveRecording(this.config, session.note);
      }
      await deleteRecording(this.config, session.note);
      return false;
    } finally {
      this.config.audioFocus.releaseFocus(this.focusHolder);
      this.state.setState(IDLE_STATE);
    }
  }

  private handleSamples(session: Session, samples: Float32Array): void {
    const { mode, levels, isInputSilent } = this.state.getState();
    const remainingSampleCount =
      convertMsToSamples(TIME_LIMIT_MS[mode]) - session.sampleCount;
    if (this.session !== session || remainingSampleCount <= 0) {
      return;
    }
    const acceptedSamples = samples.subarray(0, remainingSampleCount);
    session.writer.appendSamples(acceptedSamples);
    session.sampleCount += acceptedSamples.length;

    const rms = computeRms(acceptedSamples);
    const durationMs = convertSamplesToMs(session.sampleCount);
    this.inputMonitor.reportLevel(rms);
    this.state.setState({
      durationMs,
      levels: [
        ...levels.slice(1 - LEVEL_HISTORY_LENGTH),
        convertRmsToBarHeight(rms),
      ],
      isInputSilent: isInputSilent && rms === 0,
    });

    if (acceptedSamples.length === remainingSampleCount) {
      this.stopAutomatically(session, 'timeLimit');
    } else if (durationMs >= session.nextStorageCheckMs) {
      session.nextStorageCheckMs = durationMs + STORAGE_CHECK_INTERVAL_MS;
      this.checkStorage(session).catch(this.config.onError);
    }
  }

  private async checkStorage(session: Session): Promise<void> {
    if (
      computeRecordableMs(
        await this.config.device.fileSystem.getFreeBytes(),
      ) === 0
    ) {
      this.stopAutomatically(session, 'storageFull');
    }
  }

  private handleInterruption(): void {
    this.commands.runTask(async () => {
      if (this.state.getState().phase === 'recording') {
        this.enterPausedPhase(true);
      }
    });
  }

  private stopAutomatically(session: Session, reason: StopReason): void {
    if (this.session === session) {
      this.stopRecording(reason).catch(this.config.onError);
    }
  }

  private enterRecordingPhase(): void {
    this.inputMonitor.startMonitoring();
    this.state.setState({ phase: 'recording', isInterrupted: false });
  }

  private enterPausedPhase(isInterrupted: boolean): void {
    this.inputMonitor.stopMonitoring();
    this.state.setState({
      phase: 'paused',
      isInterrupted,
      isInputSilent: false,
    });
  }
}
