import { idSchema } from '@forecount/domain';
import { z } from 'zod';

import { defineRoute } from '../../http/defineRoute';
import { idParamsSchema, organisationQuerySchema } from '../../http/parameters';
import { readUploadedFile } from './photoUpload';
import { readPhoto, storePhoto } from './receipts.service';

const binarySchema = z.string().meta({ format: 'binary' });

export const receiptRoutes = [
  defineRoute({
    method: 'post',
    path: '/receipts',
    operationId: 'uploadReceipt',
    summary: 'Upload a JPEG or PNG photo of at most 10 MB; safe to repeat',
    input: z.object({
      query: organisationQuerySchema.extend({
        stationId: idSchema,
        id: idSchema,
      }),
    }),
    output: z.object({ photoId: idSchema }),
    openApi: {
      requestBody: {
        required: true,
        content: {
          'multipart/form-data': { schema: z.object({ file: binarySchema }) },
        },
      },
    },
    async handle({ query }, context) {
      await storePhoto(context, query, () =>
        readUploadedFile(context.request, context.response),
      );
      return { photoId: query.id };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/receipts/{id}',
    operationId: 'downloadReceipt',
    summary: 'Download a photo',
    input: z.object({ params: idParamsSchema, query: organisationQuerySchema }),
    openApi: {
      responses: {
        200: {
          description: 'Success',
          content: { 'image/jpeg': { schema: binarySchema } },
        },
      },
    },
    async handle({ params, query }, context) {
      const image = await readPhoto(context, query.organisationId, params.id);
      context.response.type('image/jpeg').send(image);
    },
  }),
];
