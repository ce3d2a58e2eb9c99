import type { PageStroke } from './stroke';

export const HISTORY_LIMIT = 100;

export type Edit =
  | { op: 'add' | 'delete'; strokes: readonly PageStroke[] }
  | { op: 'move'; orders: readonly number[]; dx: number; dy: number };

function inverseOf(edit: Edit): Edit {
  if (edit.op === 'move') return { ...edit, dx: -edit.dx, dy: -edit.dy };
  return { op: edit.op === 'add' ? 'delete' : 'add', strokes: edit.strokes };
}

export class EditHistory {
  private done: Edit[] = [];
  private undone: Edit[] = [];

  get canUndo(): boolean {
    return this.done.length > 0;
  }

  get canRedo(): boolean {
    return this.undone.length > 0;
  }

  record(edit: Edit): void {
    this.done.push(edit);
    if (this.done.length > HISTORY_LIMIT) this.done.shift();
    this.undone = [];
  }

  /** The edit that takes the last one back. */
  stepBack(): Edit | undefined {
    const edit = this.done.pop();
    if (!edit) return undefined;
    this.undone.push(edit);
    return inverseOf(edit);
  }

  stepForward(): Edit | undefined {
    const edit = this.undone.pop();
    if (edit) this.done.push(edit);
    return edit;
  }
}
