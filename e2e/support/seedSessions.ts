import type { Page } from '@playwright/test';
import { SUBJECTS } from '@whiteboard/contract';
import { searchWordsOf } from '@whiteboard/maths/typed';

const TOPICS = ['Quadratic', 'Projectile', 'Cantilever', 'Recursion', 'Estimate'];
const SENTENCE = 'Solve x^2 + 3x = 10 and explain each step, then check the result against the graph. ';

/** In the oldest session only, so that a search for it has to pass every other. */
export const RARE_WORD = 'zeppelin';

/** Run before the app loads: lets `seedSessions` send SQL to the worker that holds the app's database. */
export const EXPOSE_DATABASE = `{
  const post = Worker.prototype.postMessage;
  Worker.prototype.postMessage = function (message, ...rest) {
    if (message?.type === 'exec') {
      window.execSql = (source) => new Promise((resolve, reject) => {
        const id = -Math.random();
        this.addEventListener('message', ({ data }) => data.id === id && (data.error ? reject(data.error) : resolve()));
        post.call(this, { ...message, id, data: { ...message.data, source } });
      });
    }
    return post.call(this, message, ...rest);
  };
}`;

/** A sentence, then made-up words that never repeat, which is the worst case for the search. */
function problemOf(number: number, length: number): string {
  let text = SENTENCE;
  while (text.length < length - RARE_WORD.length) text += `w${(number * length + text.length).toString(36)} `;
  return text;
}

const SESSIONS_PER_STATEMENT = 50;

/** Replaces the workspace with `count` sessions whose problems have about `length` characters. */
export async function seedSessions(page: Page, count: number, length: number): Promise<void> {
  const exec = (sql: string): Promise<unknown> => page.evaluate(`execSql(${JSON.stringify(sql)})`);
  const rows = Array.from({ length: count }, (_, number) => {
    const title = `${TOPICS[number % TOPICS.length]} ${number}`;
    const text = problemOf(number, length) + (number === 0 ? RARE_WORD : '');
    const time = Date.UTC(2026, 0, 1) + number * 3_600_000;
    const subject = SUBJECTS[number % SUBJECTS.length];
    return `INSERT INTO sessions (id, title, subject, problemText, searchText, origin, createdAt, updatedAt)
      VALUES ('s${number}', '${title}', '${subject}', '${text}', '${searchWordsOf(`${title} ${text}`).join(' ')}', 'typed', ${time}, ${time});
      INSERT INTO pages (id, sessionId, position, updatedAt) VALUES ('p${number}', 's${number}', 0, ${time});`;
  });
  await exec('DELETE FROM sessions');
  for (let at = 0; at < count; at += SESSIONS_PER_STATEMENT) {
    await exec(`BEGIN; ${rows.slice(at, at + SESSIONS_PER_STATEMENT).join('')} COMMIT`);
  }
}
