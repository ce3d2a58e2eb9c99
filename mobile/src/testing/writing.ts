import { handwrite } from '@whiteboard/ink/hand';
import type { Notebook } from '../app/notebook/notebook';
import { createSession, readSession } from '../storage/sessions';
import { holdNotebook } from './harness';

let pointer = 0;

export async function openNewNotebook(problemText: string) {
  const session = (await readSession(
    await createSession({ title: 'T', subject: 'maths', origin: 'typed', problemText }),
  ))!;
  const notebook = await holdNotebook(session.id).notebook;
  notebook.board.camera.resize({ width: 800, height: 800, pixelRatio: 1 });
  await notebook.goToPage(notebook.store.getState().currentPageId);
  return { session, notebook };
}

/** Uses a tool along a path in page units. With `lift` false, call the result to lift the pen. */
export function drag({ board }: Notebook, tool: 'pen' | 'eraser' | 'lasso', path: number[][], lift = true) {
  const { scale, offsetX, offsetY } = board.camera.transform;
  const id = ++pointer;
  const send = (phase: 'down' | 'move' | 'up', [x, y]: number[]) =>
    board.input({
      phase,
      id,
      kind: 'pen',
      pressure: 0.5,
      time: id * 1000,
      x: x * scale + offsetX,
      y: y * scale + offsetY,
    });
  board.chooseTool(tool === 'pen' ? { tool, color: '#111827', width: 4 } : { tool });
  path.forEach((point, index) => send(index === 0 ? 'down' : 'move', point));
  const up = () => send('up', path.at(-1)!);
  if (lift) up();
  return up;
}

export function writeByHand(notebook: Notebook, line: number, text: string) {
  for (const path of handwrite(text, 80, 90 * line)) drag(notebook, 'pen', path);
}
