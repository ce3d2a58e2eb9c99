import { InkPage, type PageView } from '@whiteboard/ink';
import type { StoredPage } from '../../storage/pages';
import { loadStrokes } from '../../storage/strokes';
import type { NotebookPage, PageContent } from './types';

/** A page of an open notebook. Its strokes are in memory only while it is shown or has unsaved work. */
export class OpenPage {
  readonly id: string;
  readonly backgroundImagePath: string | null;
  readonly ink: InkPage;
  view: PageView;
  isLoaded = false;
  damagedStrokes = 0;
  /** Goes up with every edit, for whatever is derived from the strokes. */
  editCount = 0;
  private storedStrokes: number;

  constructor({ id, backgroundImagePath, view, revision, referenced, strokeCount }: StoredPage) {
    this.id = id;
    this.backgroundImagePath = backgroundImagePath;
    this.view = view;
    this.ink = new InkPage({ revision, referenced });
    this.storedStrokes = strokeCount;
  }

  get summary(): NotebookPage {
    const { id, backgroundImagePath, ink } = this;
    const strokeCount = this.isLoaded ? ink.strokeCount : this.storedStrokes;
    return { id, backgroundImagePath, revision: ink.revisionState.revision, strokeCount };
  }

  async load(): Promise<void> {
    if (this.isLoaded) return;
    const { strokes, nextOrder, damaged } = await loadStrokes(this.id);
    if (this.isLoaded) return;
    this.ink.load(strokes, nextOrder);
    this.damagedStrokes = damaged;
    this.isLoaded = true;
  }

  unload(): void {
    this.storedStrokes = this.summary.strokeCount;
    this.ink.unload();
    this.isLoaded = false;
  }

  /** `atThatMoment` runs as the content is taken, with no chance of an edit in between. */
  async read(atThatMoment?: () => void): Promise<PageContent> {
    const stored = this.isLoaded ? undefined : await loadStrokes(this.id);
    const strokes = stored && !this.isLoaded ? stored.strokes : this.ink.strokes();
    atThatMoment?.();
    const { id, backgroundImagePath, revision } = this.summary;
    return { id, backgroundImagePath, revision, strokes };
  }
}
