import { baseApi } from './baseApi';

// Covers a 10 MB upload on a mobile connection and reading a 50,000-row workbook.
const PREVIEW_TIMEOUT_MS = 120_000;

export const importsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    previewImport: build.mutation({
      query: (formDataPart) => {
        const body = new FormData();
        body.append('file', formDataPart);
        return { method: 'POST', url: '/imports/preview', body, timeout: PREVIEW_TIMEOUT_MS };
      },
    }),
    importBatch: build.mutation({
      query: ({ idempotencyKey, ...body }) => ({
        method: 'POST',
        url: '/imports/batches',
        body,
        idempotencyKey,
      }),
    }),
  }),
});

export const { usePreviewImportMutation, useImportBatchMutation } = importsApi;
