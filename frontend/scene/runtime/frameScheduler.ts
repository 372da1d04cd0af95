// Lets a draft reach the screen, and the next event of a drag arrive, before the expensive frame starts.
const FINAL_FRAME_DELAY_MS = 100;

export type FrameQuality = 'draft' | 'final';

interface FrameSchedulerOptions {
  canDraw(): boolean;
  isAnimating(): boolean;
  drawFrame(quality: FrameQuality): void;
}

export interface FrameScheduler {
  requestFrame(): void;
  /** Draws at once if the last frame was final, which saves the wait for the next display refresh. */
  requestImmediateFrame(): void;
  /** True from a final frame until the next request. */
  isIdle(): boolean;
  /** Cancels the scheduled frame and ignores later requests. */
  dispose(): void;
}

/** After a request, draws drafts until the animations end, then one final frame, then nothing. */
export function createFrameScheduler({
  canDraw,
  isAnimating,
  drawFrame,
}: FrameSchedulerOptions): FrameScheduler {
  let isDraftScheduled = false;
  let isIdle = false;
  let isDisposed = false;
  let finalFrameTimer: ReturnType<typeof setTimeout> | undefined;

  function drawFinalFrame(): void {
    isIdle = true;
    if (canDraw()) {
      drawFrame('final');
    }
  }

  function drawDraftFrame(): void {
    isDraftScheduled = false;
    if (isDisposed || !canDraw()) {
      return;
    }
    // Read before drawing, so that an animation that ends during a slow frame still gets its last draft.
    const needsNextDraft = isAnimating();
    drawFrame('draft');
    if (needsNextDraft) {
      requestFrame();
    } else if (!isDisposed) {
      finalFrameTimer = setTimeout(drawFinalFrame, FINAL_FRAME_DELAY_MS);
    }
  }

  function requestFrame(): void {
    isIdle = false;
    clearTimeout(finalFrameTimer);
    if (!isDraftScheduled) {
      isDraftScheduled = true;
      requestAnimationFrame(drawDraftFrame);
    }
  }

  function requestImmediateFrame(): void {
    if (isIdle) {
      isIdle = false;
      drawDraftFrame();
    } else {
      requestFrame();
    }
  }

  function dispose(): void {
    isDisposed = true;
    clearTimeout(finalFrameTimer);
  }

  return { requestFrame, requestImmediateFrame, isIdle: () => isIdle && !isDisposed, dispose };
}
