/** Plays one note at a time. Commands run in order. */
import { createStore } from 'zustand/vanilla';
import { AppError } from '../common/app-error';
import { SerialQueue } from '../common/serial-queue';
import { SECOND_MS } from '../common/units';
import type { Device } from '../device/device';
import type { PlayerStatus } from '../device/player';
import { getText } from '../i18n/text';
import type { NoteStore } from '../notes/note-store';
import type { Note } from '../notes/types';
import type { AudioFocus, AudioFocusHolder } from './audio-focus';
import { resolveDataPath } from './audio-paths';

/** Play starts again from 0 when the position is this close to the end. */
const END_TOLERANCE_MS = 300;

export interface PlaybackState extends PlayerStatus {
  noteId: string | null;
  rate: number;
}

export interface PlaybackServiceConfig {
  device: Pick<Device, 'player' | 'fileSystem'>;
  notes: NoteStore;
  audioFocus: AudioFocus;
}

export class PlaybackService {
  readonly state = createStore<PlaybackState>(() => ({
    noteId: null,
    isPlaying: false,
    positionMs: 0,
    rate: 1,
  }));
  /** The track loads at the first Play, so browsing takes no audio focus. */
  private isTrackLoaded = false;
  private readonly commands = new SerialQueue();
  // Unloading also removes the lock screen's Play button during a recording.
  private readonly focusHolder: AudioFocusHolder = {
    onFocusLoss: () => this.commands.runTask(() => this.unloadTrack()),
    isPaused: () => !this.state.getState().isPlaying,
  };

  constructor(private readonly config: PlaybackServiceConfig) {
    config.device.player.addStatusListener(status => {
      if (this.isTrackLoaded) {
        this.state.setState(status);
        config.audioFocus.changes.emitEvent();
      }
    });
  }

  /** Plays from `positionMs`, or from the note's current position. */
  async playNote(noteId: string, positionMs?: number): Promise<void> {
    const { notes, audioFocus } = this.config;
    const note = await notes.getNote(noteId);
    if (note.audioPath === '') {
      throw new AppError('error.audioRemoved');
    }
    // Outside the queue: the previous holder may be waiting for that queue.
    await audioFocus.acquireFocus(this.focusHolder);
    await this.commands.runTask(async () => {
      try {
        if (audioFocus.hasFocus(this.focusHolder)) {
          await this.startTrack(note, positionMs);
        }
      } catch (error) {
        await this.unloadTrack();
        throw error;
      }
    });
  }

  pausePlayback(): Promise<void> {
    return this.commands.runTask(async () => {
      if (this.isTrackLoaded) {
        await this.config.device.player.pausePlayback();
      }
    });
  }

  /** Moves the position without starting or pausing playback. */
  seekNote(noteId: string, positionMs: number): Promise<void> {
    return this.commands.runTask(async () => {
      await this.selectNote(noteId, positionMs);
      if (this.isTrackLoaded) {
        await this.config.device.player.seekToPosition(positionMs);
      }
    });
  }

  changeRate(rate: number): Promise<void> {
    return this.commands.runTask(async () => {
      this.state.setState({ rate });
      if (this.isTrackLoaded) {
        await this.config.device.player.setPlaybackRate(rate);
      }
    });
  }

  /** Releases the audio file. With `noteId`, only if it is that note's. */
  closeNote(noteId?: string): Promise<void> {
    return this.commands.runTask(async () => {
      if (noteId === undefined || noteId === this.state.getState().noteId) {
        await this.selectNote(null);
      }
    });
  }

  private async startTrack(note: Note, positionMs?: number): Promise<void> {
    const { player, fileSystem } = this.config.device;
    const durationMs = note.durationSec * SECOND_MS;
    await this.selectNote(note.id, positionMs);
    const requestedMs = this.state.getState().positionMs;
    if (!this.isTrackLoaded) {
      await player.loadTrack({
        path: resolveDataPath(fileSystem, note.audioPath),
        // The lock screen shows it, and a note's title can be private.
        title: getText('recorder.defaultTitle'),
        durationMs,
      });
      await player.setPlaybackRate(this.state.getState().rate);
      this.isTrackLoaded = true;
    }
    await player.seekToPosition(
      requestedMs < durationMs - END_TOLERANCE_MS ? requestedMs : 0,
    );
    await player.startPlayback();
  }

  /** Sets both fields at once, so a screen never follows a transient position. */
  private async selectNote(
    noteId: string | null,
    positionMs?: number,
  ): Promise<void> {
    if (this.state.getState().noteId !== noteId) {
      await this.unloadTrack();
      this.state.setState({ noteId, positionMs: positionMs ?? 0 });
    } else if (positionMs !== undefined) {
      this.state.setState({ positionMs });
    }
  }

  private async unloadTrack(): Promise<void> {
    if (this.isTrackLoaded) {
      this.isTrackLoaded = false;
      this.state.setState({ isPlaying: false });
      await this.config.device.player.unloadTrack();
    }
  }
}
