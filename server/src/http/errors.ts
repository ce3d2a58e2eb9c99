import { InvalidWork } from '@whiteboard/tutor';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { isOrphanedWrite, isOutage } from '../db/faults';
import { ApiError, cancelled } from './ApiError';

const FIELDS_NAMED = 5;

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof InvalidWork) return new ApiError('invalid_request', error.message);
  if (hasZodFastifySchemaValidationErrors(error)) {
    const faults = error.validation.slice(0, FIELDS_NAMED).map(({ instancePath, message }) => {
      const field = instancePath.split('/').filter(Boolean).join('.');
      return `${field || error.validationContext}: ${message}`;
    });
    return new ApiError('invalid_request', faults.join('; '));
  }
  if (error.statusCode === 413) return new ApiError('too_large', 'The request is too large.');
  // Only Fastify's errors and the file server's, which it marks as exposed: any other status may be the provider's.
  const isFromFramework = String(error.code).startsWith('FST_') || (error as { expose?: boolean }).expose;
  if (isFromFramework && error.statusCode && error.statusCode < 500) {
    return new ApiError('invalid_request', error.message, { status: error.statusCode });
  }
  if (isOrphanedWrite(error)) return cancelled();
  if (isOutage(error)) {
    return new ApiError('unavailable', 'The database is unavailable. Try again in a moment.', {
      cause: error,
    });
  }
  return new ApiError('internal', 'Something went wrong on the server.', { cause: error });
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  // A caller who left in mid-upload is no fault of the server's.
  const failure = request.raw.readableAborted && reply.raw.destroyed ? cancelled() : toApiError(error);
  if (failure.status >= 500)
    request.log.error({ err: failure, route: request.routeOptions.url }, 'request failed');
  if (failure.code === 'unauthorized') reply.header('www-authenticate', 'Bearer');
  reply.status(failure.status).send(failure.body);
}
