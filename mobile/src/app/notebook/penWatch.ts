import type { Board } from '@whiteboard/ink';

/** Knows whether the student is writing on, or moving, any open page. */
export class PenWatch {
  private readonly busy = new Set<Board>();
  private liftedAt = Date.now();

  watch(board: Board): void {
    board.subscribe((event) => {
      if (event === 'gestureStart') this.busy.add(board);
      if (event === 'gestureEnd' && this.busy.delete(board)) this.liftedAt = Date.now();
    });
  }

  hasRestedFor(ms: number): boolean {
    // The absolute value, since a device's clock can be set back.
    return this.busy.size === 0 && Math.abs(Date.now() - this.liftedAt) >= ms;
  }
}
