import multipart from '@fastify/multipart';
import {
  doneSchema,
  idParamsSchema,
  LIMITS,
  sourceKindOf,
  sourcePageParamsSchema,
  sourcePageReplySchema,
  sourceReplySchema,
} from '@whiteboard/contract';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../http/ApiError';
import { withDeadline } from '../http/deadline';
import { forgetQuestions } from '../practice/store';
import type { Routes } from '../services';
import { refuseSource, SourceReader, type Upload } from '../sources/SourceReader';
import { deleteAbandonedSources, deleteSource, findSource, readPart, saveSource } from '../sources/store';

/** Room for the multipart boundaries and headers around the file. */
const ENVELOPE_BYTES = 64 * 1024;

const notAnUpload = (cause?: unknown): ApiError =>
  new ApiError('invalid_request', 'file: send the source as the multipart field "file"', { cause });

async function receiveFile(request: FastifyRequest): Promise<Upload> {
  if (Number(request.headers['content-length']) > LIMITS.sourceBytes + ENVELOPE_BYTES)
    throw refuseSource('tooLarge');
  const malformed = (cause: unknown): never => {
    throw notAnUpload(cause);
  };
  const upload = await request.file().catch(malformed);
  if (upload?.fieldname !== 'file') throw notAnUpload();
  const kind = sourceKindOf(upload.filename ?? '');
  if (!kind) {
    upload.file.resume();
    throw refuseSource('wrongType');
  }
  const file = await upload
    .toBuffer()
    .catch((error: unknown) => (upload.file.truncated ? undefined : malformed(error)));
  // The parser may end a file at the limit without an error.
  if (!file || upload.file.truncated) throw refuseSource('tooLarge');
  return { file, kind };
}

export const sourceRoutes: Routes = async (app, { services }) => {
  const { db, now, upkeep } = services;
  const reader = new SourceReader();
  app.addHook('onListen', () => reader.warm());
  app.addHook('onClose', () => reader.close());
  upkeep.add(deleteAbandonedSources);
  await app.register(multipart, {
    limits: { fileSize: LIMITS.sourceBytes, files: 1, fields: 8, fieldSize: 1024 },
  });

  app.post(
    '/sources',
    {
      schema: {
        summary: 'Read and keep a PDF, text or Markdown file, sent as the multipart field "file"',
        consumes: ['multipart/form-data'],
        response: { 200: sourceReplySchema },
      },
    },
    async (request, reply) => {
      const upload = await receiveFile(request);
      return withDeadline(services, reply, async (signal) => {
        const reading = reader.read(upload, signal);
        const file = upload.kind === 'pdf' ? upload.file : undefined;
        const remoteId = await saveSource(
          db,
          { lockerId: request.student.lockerId, createdAt: now(), file, reading },
          signal,
        );
        const { passages, ...counts } = await reading;
        return { remoteId, ...counts };
      });
    },
  );

  app.get(
    '/sources/:id/pages/:page',
    {
      schema: {
        summary: 'A page of a PDF source as a picture',
        params: sourcePageParamsSchema,
        response: { 200: sourcePageReplySchema },
      },
    },
    async ({ student, params: { id, page } }, reply) => {
      const { pages } = await findSource(db, student.lockerId, id);
      if (page > (pages ?? 0)) throw new ApiError('not_found', 'This source has no such page.');
      const file = await readPart(db, id, 'file');
      return withDeadline(services, reply, (signal) => reader.draw(file, page, signal));
    },
  );

  app.delete(
    '/sources/:id',
    {
      schema: {
        summary: 'Delete a source and the questions made from it',
        params: idParamsSchema,
        response: { 200: doneSchema },
      },
    },
    async ({ student: { lockerId }, params: { id } }) => {
      await findSource(db, lockerId, id);
      await forgetQuestions(db, lockerId, { sourceId: id });
      await deleteSource(db, id);
      return { ok: true as const };
    },
  );
};
