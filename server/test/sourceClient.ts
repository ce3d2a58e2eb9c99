import { randomUUID } from 'node:crypto';
import type { Question, SetRequest } from '@whiteboard/contract';
import type { TestStudent } from './client';

export function upload(student: TestStudent, name: string, content: string | Uint8Array) {
  const form = new FormData();
  form.append('file', new Blob([typeof content === 'string' ? content : new Uint8Array(content)]), name);
  return student.post('/sources', form);
}

export async function addSource(
  student: TestStudent,
  name: string,
  content: string | Uint8Array,
): Promise<string> {
  const { status, body } = await upload(student, name, content);
  if (status !== 200) throw new Error(`The upload answered ${status}: ${JSON.stringify(body)}`);
  return body.remoteId;
}

export function requestSet(student: TestStudent, sourceId: string, fields: Partial<SetRequest> = {}) {
  type Reply = { questions: [Question, ...Question[]] } & Partial<
    Record<'engine' | 'notice' | 'refusal' | 'code', string>
  >;
  return student.post<Reply>('/sets', {
    id: randomUUID(),
    sourceId,
    count: 5,
    difficulty: 'medium',
    ...fields,
  });
}
