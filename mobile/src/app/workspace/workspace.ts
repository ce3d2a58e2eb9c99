import { create } from 'zustand';
import { Tasks } from '../../lib/tasks';
import { OpenNotebooks } from '../notebook/openNotebooks';
import { Creations } from '../practice/creations';
import { Uploads } from '../practice/uploads';
import { BackgroundReading } from '../reading/backgroundReading';
import { Handwriting } from '../reading/handwriting';
import { discardSession } from '../sessions/changes';
import { TutorRequests } from '../tutor/tutorRequests';

/** Everything that goes on writing to the student's data after its screen has gone. */
export class Workspace {
  private readonly tasks = new Tasks();
  readonly notebooks = new OpenNotebooks(this.tasks);
  readonly handwriting = new Handwriting(this.tasks, this.notebooks.pen);
  readonly backgroundReading = new BackgroundReading(this.tasks, this.notebooks, this.handwriting);
  readonly tutor = new TutorRequests(this.tasks);
  readonly uploads = new Uploads(this.tasks);
  readonly creations = new Creations(this.tasks, this.uploads);

  /** An answer that nobody could see is not worth a check, so its requests are cancelled. */
  deleteSession(id: string): Promise<void> {
    this.tutor.cancelAllOf(id);
    return discardSession(id);
  }

  /** Saves what it can and cancels what is under way. From then on it writes nothing. */
  async close(): Promise<void> {
    await this.notebooks.saveAll();
    await this.tasks.close();
  }

  /** Carries on over the same data, with any ink that it could not save. */
  reopen(): void {
    this.tasks.reopen();
    void this.notebooks.saveAll();
  }
}

export const useWorkspace = create(() => new Workspace());

export const currentWorkspace = (): Workspace => useWorkspace.getState();

/** For data that has taken the place of the closed workspace's. */
export const startNewWorkspace = (): void => useWorkspace.setState(new Workspace(), true);
