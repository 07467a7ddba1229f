import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '@/domain/api/errors';
import { MAX_REQUEST_BYTES } from '@/domain/limits';

// PostgreSQL cannot store U+0000 or half of a surrogate pair: character_not_in_repertoire,
// untranslatable_character and invalid_text_representation.
const UNSTORABLE_TEXT_CODES = new Set(['22021', '22P05', '22P02']);

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) {
    return new ApiError('request_too_large', `The request body exceeds ${MAX_REQUEST_BYTES} bytes`);
  }
  if (error.statusCode === 429) return new ApiError('rate_limited', error.message);
  if (error.code?.startsWith('FST_') && error.statusCode && error.statusCode < 500) {
    return new ApiError('invalid_request', error.message.slice(0, 1000));
  }
  if (UNSTORABLE_TEXT_CODES.has(error.code)) {
    return new ApiError('invalid_request', 'The request contains a value that cannot be stored');
  }
  return new ApiError('internal_error', 'Unexpected server error');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { status, code, message, details } = toApiError(error);
  if (code === 'internal_error') request.log.error({ err: error }, 'Request failed');
  return reply.status(status).send({ code, message, details });
}
