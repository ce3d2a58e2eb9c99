import { LIMITS } from '@whiteboard/contract';
import { Board, revisionAfterChange, type BoardEvent, type Box } from '@whiteboard/ink';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import { newId } from '../../lib/ids';
import type { Tasks } from '../../lib/tasks';
import { insertPage, removePage, type StoredPage } from '../../storage/pages';
import { sessionsChanged } from '../sessions/queries';
import { Autosave } from './autosave';
import { OpenPage } from './openPage';
import type { NotebookState, PageContent } from './types';

/** One session's pages, the board that writes on them, and their saving. */
export class Notebook {
  readonly board = new Board(newId);
  readonly store: StoreApi<NotebookState>;
  readonly autosave: Autosave;
  private pages: OpenPage[];
  private current: OpenPage;
  /** The order under which an unfinished stroke has been saved. */
  private draftOrder: number | undefined;
  private readonly inTurn = pLimit(1);
  private insets = { sheet: 0, belowPage: 0 };

  constructor(
    readonly sessionId: string,
    stored: readonly StoredPage[],
    private readonly tasks: Tasks,
  ) {
    this.pages = stored.map((page) => this.adopt(page));
    this.current = this.pages[0]!;
    this.store = createStore<NotebookState>(() => ({
      pages: this.pages.map((page) => page.summary),
      currentPageId: this.current.id,
      pageStatus: 'loading',
      selection: undefined,
      canUndo: false,
      canRedo: false,
      damagedStrokes: 0,
      pageFull: false,
      saveStatus: 'saved',
      sidePanelOpen: false,
      overlay: undefined,
    }));
    this.autosave = new Autosave(
      {
        describe: (pageId) => this.describe(pageId),
        beforeSave: () => this.saveDraft(),
        finishGesture: () => this.board.finishGesture(),
        onStatus: (saveStatus) => this.afterSave(saveStatus),
      },
      tasks,
    );
    this.board.claimTap = (point, scale) => this.store.getState().overlay?.claimTap?.(point, scale) ?? false;
    this.board.subscribe((event) => this.onBoardEvent(event));
  }

  findPage(pageId: string): OpenPage | undefined {
    return this.pages.find(({ id }) => id === pageId);
  }

  /** Also retries a page that failed to load. Never rejects: a failure shows in `pageStatus`. */
  async goToPage(pageId: string): Promise<void> {
    const page = this.findPage(pageId);
    if (!page || this.board.page === page.ink) return;
    this.board.open(undefined);
    this.current = page;
    this.store.setState({ currentPageId: pageId, pageStatus: 'loading', pageFull: false, damagedStrokes: 0 });
    this.publish();
    void this.autosave.save();
    await page.load().catch(() => undefined);
    if (this.current !== page || this.board.page) return;
    if (page.isLoaded) {
      this.board.camera.setView(page.view);
      this.board.open(page.ink);
    }
    this.store.setState({
      pageStatus: page.isLoaded ? 'ready' : 'failed',
      damagedStrokes: page.damagedStrokes,
    });
    this.publish();
  }

  /** Adds a page at the end and goes to it. Does nothing at the limit. */
  addPage(): Promise<void> {
    return this.editPages(async () => {
      if (this.pages.length < LIMITS.pagesPerSession) await this.goToPage(await this.append());
    });
  }

  /** The only page gives way to a blank one. */
  deletePage(pageId: string): Promise<void> {
    return this.editPages(async () => {
      const page = this.findPage(pageId);
      if (!page) return;
      if (this.pages.length === 1) await this.append();
      await removePage(this.sessionId, page);
      const index = this.pages.indexOf(page);
      this.pages = this.pages.filter((other) => other !== page);
      if (page === this.current) await this.goToPage(this.pages[Math.max(0, index - 1)]!.id);
    });
  }

  async readPage(pageId: string): Promise<PageContent> {
    return this.requirePage(pageId).read();
  }

  /** Reads the page for a tutor request. Its next change then raises its revision. */
  async markReferenced(pageId: string): Promise<PageContent> {
    const page = this.requirePage(pageId);
    const content = await page.read(() => page.ink.markReferenced());
    this.autosave.notePage(pageId);
    await this.autosave.save();
    return content;
  }

  markProblemEdited(): Promise<void> {
    return this.markEdited(this.pages.map(({ id }) => id));
  }

  /** For a change of what a page says that is no change of its ink. */
  async markEdited(pageIds: readonly string[]): Promise<void> {
    for (const { id, ink } of this.pages.filter((page) => pageIds.includes(page.id))) {
      if (ink.revisionState.referenced) this.autosave.notePage(id);
      ink.markChanged();
    }
    this.publish();
    await this.autosave.save();
  }

  /** How many points of the window's bottom a sheet covers. */
  setBottomInset(points: number): void {
    this.setInsets({ sheet: points });
  }

  /** How many points of the window lie below the page, where a sheet hides none of it. */
  setSpaceBelowPage(points: number): void {
    this.setInsets({ belowPage: points });
  }

  setSidePanelOpen(sidePanelOpen: boolean): void {
    this.store.setState({ sidePanelOpen });
  }

  async reveal(pageId: string, box: Box, bottomInset = this.insets.sheet): Promise<void> {
    await this.goToPage(pageId);
    this.setBottomInset(bottomInset);
    // Moving the page under a pen would bend its stroke.
    if (this.current.id === pageId && this.board.isIdle) this.board.camera.reveal(box);
  }

  private setInsets(change: Partial<Notebook['insets']>) {
    const { sheet, belowPage } = (this.insets = { ...this.insets, ...change });
    this.board.camera.setBottomInset(Math.max(0, sheet - belowPage));
  }

  private requirePage(pageId: string): OpenPage {
    const page = this.findPage(pageId);
    if (!page) throw new Error('The page has been deleted');
    return page;
  }

  private adopt(stored: StoredPage): OpenPage {
    const page = new OpenPage(stored);
    page.ink.subscribe(({ edit }) => {
      if (!edit) return;
      page.editCount++;
      this.draftOrder = undefined;
      this.autosave.noteEdit(page.id, edit);
      this.publish();
    });
    return page;
  }

  private async append(): Promise<string> {
    const page = this.adopt(await insertPage(this.sessionId));
    this.pages = [...this.pages, page];
    return page.id;
  }

  /** One at a time, so that quick presses cannot pass the limit or leave no page. */
  private editPages(edit: () => Promise<void>): Promise<void> {
    return this.inTurn(() => this.tasks.run(edit)).finally(() => {
      this.publish();
      void sessionsChanged();
    });
  }

  private onBoardEvent(event: BoardEvent) {
    const { board, current, autosave } = this;
    if (event === 'selection') this.store.setState({ selection: board.selection?.box });
    if (event === 'pageFull') this.store.setState({ pageFull: true });
    if (event === 'gestureStart' && board.preview?.kind === 'stroke') autosave.saveByDeadline();
    if (event === 'gestureEnd' && this.draftOrder !== undefined) {
      autosave.noteEdit(current.id, { written: [], deleted: [this.draftOrder] });
      this.draftOrder = undefined;
    }
    if (event === 'camera' && board.page && !shallow(current.view, board.camera.view)) {
      current.view = board.camera.view;
      autosave.notePage(current.id);
    }
  }

  /** One stroke can go on for longer than a kill may lose. */
  private saveDraft() {
    const draft = this.board.unfinishedStroke;
    if (!draft) return;
    this.draftOrder = draft.order;
    this.autosave.noteEdit(this.current.id, { written: [draft], deleted: [] });
    this.autosave.saveByDeadline();
  }

  private describe(pageId: string) {
    const page = this.findPage(pageId);
    if (!page) return undefined;
    const { revisionState } = page.ink;
    const hasDraft = page === this.current && this.draftOrder !== undefined;
    return {
      id: pageId,
      view: page.view,
      ...(hasDraft ? revisionAfterChange(revisionState) : revisionState),
    };
  }

  private afterSave(saveStatus: NotebookState['saveStatus']) {
    this.store.setState({ saveStatus });
    if (saveStatus !== 'saved') return;
    if (this.board.isIdle) this.current.ink.compact();
    for (const page of this.pages) if (page.isLoaded && page !== this.current) page.unload();
  }

  private publish() {
    const { page } = this.board;
    this.store.setState(({ pages, pageFull }) => ({
      pages: this.pages.map(({ summary }, index) =>
        shallow(summary, pages[index]) ? pages[index]! : summary,
      ),
      canUndo: page?.canUndo ?? false,
      canRedo: page?.canRedo ?? false,
      pageFull: pageFull && page?.isFull === true,
    }));
  }
}
