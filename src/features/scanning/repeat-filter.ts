/** How long a code must be out of view before it counts as presented again. */
export const REPEAT_TIMEOUT_MS = 1_500;

/** Tracks the codes that already had a verdict and have stayed in the camera's view since. */
export class RepeatFilter {
  private readonly timersByCode = new Map<string, ReturnType<typeof setTimeout>>();

  /** `onEmpty` is called when the last tracked code has left the view. */
  constructor(private readonly onEmpty: () => void) {}

  isRepeat(code: string): boolean {
    return this.timersByCode.has(code);
  }

  /** Tracks `code`, or restarts its timeout. */
  markSeen(code: string): void {
    clearTimeout(this.timersByCode.get(code));
    const timer = setTimeout(() => {
      this.timersByCode.delete(code);
      if (this.timersByCode.size === 0) this.onEmpty();
    }, REPEAT_TIMEOUT_MS);
    this.timersByCode.set(code, timer);
  }

  clear(): void {
    for (const timer of this.timersByCode.values()) clearTimeout(timer);
    this.timersByCode.clear();
  }
}
