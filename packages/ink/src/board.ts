import type { Point } from './box';
import { Camera } from './camera';
import type { PageSample } from './liveStroke';
import { Navigation } from './navigation';
import type { InkPage } from './page';
import type { PageStroke } from './stroke';
import type { IndexedStroke } from './strokeIndex';
import { selectionOf, startTool } from './tools';
import type { Preview, Selection, ToolChoice, ToolGesture } from './tools';

/** A touch that lands this soon after the pen lifts is the writing hand. */
export const PALM_GRACE_MS = 400;
/** A contact wider than this, in points, is no fingertip. */
const PALM_SIZE = 130;
const TAP_SLOP = 6;

/** What a platform's adapter reports, in points from the top left of the view. */
export interface PointerSample extends Point {
  phase: 'down' | 'move' | 'up' | 'cancel';
  id: number;
  kind: 'pen' | 'touch' | 'mouse';
  pressure: number;
  /** In milliseconds, from any origin. */
  time: number;
  /** The contact's larger side, where the platform tells. */
  size?: number;
  /** A middle button or held space bar pans; a stylus's eraser end erases. */
  intent?: 'pan' | 'erase';
}

/** `auto`: a finger draws until a stylus is seen. The other two are settled. */
export type FingerMode = 'auto' | 'draws' | 'pans';

export type BoardEvent =
  'camera' | 'preview' | 'selection' | 'gestureStart' | 'gestureEnd' | 'erased' | 'pageFull' | 'stylusSeen';

interface ToolState {
  name: 'tool';
  gesture: ToolGesture;
  first: PointerSample;
  last: PointerSample;
  isTap: boolean;
}

type State = { name: 'idle' } | ToolState | { name: 'navigate'; navigation: Navigation; byTouch: boolean };

/**
 * The one input state machine: idle, using a tool, or moving the page. A pointer that the current state
 * did not take at its touch-down, such as a palm, is ignored until it lifts.
 */
export class Board {
  readonly camera = new Camera(() => this.emit('camera'));
  /** Undefined while a page loads, or if it failed to: nothing can then be written. */
  page: InkPage | undefined;
  selection: Selection | undefined;
  fingerMode: FingerMode = 'auto';
  /** Offered a tap before the tool is. Returns true to take it. */
  claimTap: ((point: Point, pointsPerUnit: number) => boolean) | undefined;
  private choice: ToolChoice = { tool: 'lasso' };
  private state: State = { name: 'idle' };
  private penLiftedAt = -Infinity;
  private readonly listeners = new Set<(event: BoardEvent) => void>();

  constructor(private readonly newId: () => string) {}

  get isIdle(): boolean {
    return this.state.name === 'idle';
  }

  get preview(): Preview | undefined {
    return this.state.name === 'tool' ? this.state.gesture.preview : undefined;
  }

  /** The stroke still being written, as it would be stored if it ended now. */
  get unfinishedStroke(): PageStroke | undefined {
    const { preview } = this;
    return preview?.kind === 'stroke' ? this.page?.placed(preview.live.toStroke()) : undefined;
  }

  subscribe(listener: (event: BoardEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  open(page: InkPage | undefined): void {
    this.settle();
    this.page = page;
  }

  chooseTool(choice: ToolChoice): void {
    if (choice.tool !== this.choice.tool) this.settle();
    this.choice = choice;
  }

  chooseFingerMode(mode: FingerMode): void {
    this.fingerMode = mode;
  }

  undo(): void {
    this.settle();
    this.page?.undo();
  }

  redo(): void {
    this.settle();
    this.page?.redo();
  }

  deleteSelection(): void {
    this.finishGesture();
    const entries = this.selection?.entries ?? [];
    this.select([]);
    this.page?.delete(entries);
  }

  /** Ends the gesture and drops the selection. */
  settle(): void {
    this.finishGesture();
    this.select([]);
  }

  /** Keeps what the gesture has done so far, as if its pointer had lifted. */
  finishGesture(): void {
    const { state } = this;
    if (state.name === 'tool') this.endTool(state, 'finish');
    else if (state.name === 'navigate') this.enter({ name: 'idle' });
  }

  input(sample: PointerSample): void {
    if (!Number.isFinite(sample.x + sample.y + sample.pressure)) return;
    const { state } = this;
    if (sample.phase === 'down') this.press(sample);
    else if (state.name === 'tool' && state.first.id === sample.id) this.continueTool(state, sample);
    else if (state.name === 'navigate' && state.navigation.has(sample.id))
      this.navigate(state.navigation, sample);
  }

  private press(sample: PointerSample) {
    if (sample.kind === 'touch') return this.pressFinger(sample);
    const { state } = this;
    // Touches that were down before the pen are the hand that holds it.
    if (state.name === 'tool' && state.first.kind === 'touch') this.endTool(state, 'cancel');
    if (state.name === 'navigate' && state.byTouch) state.navigation.disown(sample.time);
    this.finishGesture();
    if (sample.kind === 'pen' && this.fingerMode === 'auto') {
      this.fingerMode = 'pans';
      this.emit('stylusSeen');
    }
    if (sample.intent === 'pan') this.startNavigation([sample]);
    else this.startTool(sample);
  }

  private pressFinger(sample: PointerSample) {
    if ((sample.size ?? 0) > PALM_SIZE || sample.time - this.penLiftedAt < PALM_GRACE_MS) return;
    const { state } = this;
    if (state.name === 'idle') {
      if (this.fingerMode === 'pans') this.startNavigation([sample]);
      else this.startTool(sample);
    } else if (state.name === 'navigate') {
      if (state.byTouch) state.navigation.add(sample.id, sample);
    } else if (state.first.kind === 'touch') {
      this.endTool(state, 'cancel');
      this.startNavigation([state.last, sample]);
    }
  }

  private startTool(sample: PointerSample) {
    const { page } = this;
    if (!page) return;
    if (sample.intent === 'erase') this.select([]);
    const gesture = startTool(
      sample.intent === 'erase' ? { tool: 'eraser' } : this.choice,
      {
        page,
        pointsPerUnit: this.camera.transform.scale,
        selection: this.selection,
        select: (entries) => this.select(entries),
        newId: this.newId,
        onErase: () => this.emit('erased'),
        onPageFull: () => this.emit('pageFull'),
      },
      this.onPage(sample),
    );
    if (gesture) this.enter({ name: 'tool', gesture, first: sample, last: sample, isTap: true });
    else if (sample.kind === 'touch') this.startNavigation([sample]);
  }

  private continueTool(state: ToolState, sample: PointerSample) {
    const { first } = state;
    if (sample.phase === 'cancel') {
      // The system cancels a touch that it takes for a palm, but what a pen wrote was meant.
      state.last = { ...state.last, time: sample.time };
      return this.endTool(state, first.kind === 'touch' ? 'cancel' : 'finish');
    }
    if (first.kind === 'touch' && (sample.size ?? 0) > PALM_SIZE) return this.endTool(state, 'cancel');
    state.last = sample;
    state.isTap &&= Math.hypot(sample.x - first.x, sample.y - first.y) <= TAP_SLOP;
    if (sample.phase === 'move') {
      state.gesture.move(this.onPage(sample));
      return this.emit('preview');
    }
    const mayBeClaimed = state.isTap && (first.kind !== 'pen' || this.choice.tool === 'lasso');
    this.endTool(state, mayBeClaimed && this.offerTap(sample) ? 'cancel' : 'finish');
  }

  private endTool({ gesture, last, isTap }: ToolState, how: 'finish' | 'cancel') {
    if (last.kind === 'pen') this.penLiftedAt = last.time;
    this.state = { name: 'idle' };
    if (how === 'finish') gesture.finish(this.camera.toPage(last), isTap);
    else gesture.cancel();
    this.emit('gestureEnd');
  }

  private startNavigation(samples: PointerSample[]) {
    const { time, kind } = samples[0]!;
    const navigation = new Navigation(this.camera, time);
    for (const sample of samples) navigation.add(sample.id, sample);
    this.enter({ name: 'navigate', navigation, byTouch: kind === 'touch' });
  }

  private navigate(navigation: Navigation, sample: PointerSample) {
    if (sample.phase === 'move') return navigation.move(sample.id, sample);
    if (sample.phase === 'cancel') navigation.disown(sample.time);
    navigation.remove(sample.id);
    if (!navigation.isOver && sample.phase === 'up') return;
    this.enter({ name: 'idle' });
    if (sample.phase === 'up' && !navigation.hasMoved) this.offerTap(sample);
  }

  private offerTap(point: Point): boolean {
    return this.claimTap?.(this.camera.toPage(point), this.camera.transform.scale) ?? false;
  }

  private onPage(sample: PointerSample): PageSample {
    const { x, y } = this.camera.toPage(sample);
    return { x, y, pressure: sample.pressure };
  }

  private select(entries: readonly IndexedStroke[]) {
    if (entries.length === 0 && !this.selection) return;
    this.selection = selectionOf(entries);
    this.emit('selection');
  }

  private enter(state: State) {
    this.state = state;
    this.emit(state.name === 'idle' ? 'gestureEnd' : 'gestureStart');
  }

  private emit(event: BoardEvent) {
    for (const listener of this.listeners) listener(event);
  }
}
