import { promisify } from 'node:util';

import { MAX_PHOTO_BYTE_COUNT } from '@forecount/domain';
import type { Request, Response } from 'express';
import multer from 'multer';

import { HttpError } from '../../http/httpError';

/** Leaves room for the multipart boundaries and headers. */
const MAX_BODY_BYTE_COUNT = MAX_PHOTO_BYTE_COUNT + 16 * 1024;

const parseMultipartBody = promisify(
  multer({
    storage: multer.memoryStorage(),
    limits: { fileSize: MAX_PHOTO_BYTE_COUNT, files: 1, fields: 0 },
  }).single('file'),
);

function createSizeError(): HttpError {
  return new HttpError(
    'payload_too_large',
    `file exceeds ${MAX_PHOTO_BYTE_COUNT} bytes`,
  );
}

/** Reads the request's body and returns its one part, named "file". */
export async function readUploadedFile(
  request: Request,
  response: Response,
): Promise<Buffer> {
  // multer reports its own limit only after the whole body has arrived.
  if (Number(request.get('Content-Length')) > MAX_BODY_BYTE_COUNT) {
    throw createSizeError();
  }
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    if (
      error instanceof multer.MulterError &&
      error.code === 'LIMIT_FILE_SIZE'
    ) {
      throw createSizeError();
    }
    throw new HttpError(
      'invalid_request',
      'multipart body is malformed or has a part other than file',
    );
  }
  if (!request.file) {
    throw new HttpError('invalid_request', 'multipart part file is missing');
  }
  return request.file.buffer;
}
