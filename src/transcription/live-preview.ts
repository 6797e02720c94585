/** Provisional text for the audio after the last saved window. */
import type { EngineJob } from '../engines/types';
import type { SegmentContent } from '../notes/types';
import type { TranscriptionSession } from './transcription-session';

/** The longest window that fits the smallest encoder context. */
const MAX_PREVIEW_WINDOW_MS = 7600;

export class LivePreview {
  /** From preview windows that ended at a cut, so they will not change. */
  private closedSegments: SegmentContent[] = [];
  private openSegments: SegmentContent[] = [];
  private closedUntilMs = 0;

  constructor(private readonly session: TranscriptionSession) {}

  getSegments(): SegmentContent[] {
    return [...this.closedSegments, ...this.openSegments].filter(segment =>
      this.isUnsaved(segment),
    );
  }

  /** Transcribes one preview window. Returns true at the end of the file. */
  async extendPreview(job: EngineJob): Promise<boolean> {
    const plan = await this.session.planWindow({
      startMs: Math.max(this.closedUntilMs, this.session.transcribedMs),
      maxWindowMs: MAX_PREVIEW_WINDOW_MS,
    });
    const segments = await this.session.previewWindow(job, plan);
    if (plan.isAtEndOfFile) {
      this.openSegments = segments;
    } else {
      this.closedSegments = [
        ...this.closedSegments.filter(segment => this.isUnsaved(segment)),
        ...segments,
      ];
      this.openSegments = [];
      this.closedUntilMs = plan.endMs;
    }
    return plan.isAtEndOfFile;
  }

  private isUnsaved(segment: SegmentContent): boolean {
    return (segment.startMs + segment.endMs) / 2 >= this.session.transcribedMs;
  }
}
