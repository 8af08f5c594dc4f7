import type * as Api from '@/services/api/generated';

import { defineRoute, HttpError, type Route } from './routes';

export interface MediaResource {
  routes: Route[];
  /** By key. Deleting one makes the server lose that photo. */
  files: Map<string, { purpose: Api.MediaPurpose; content: ArrayBuffer }>;
}

export function createMediaResource(): MediaResource {
  const files: MediaResource['files'] = new Map();

  return {
    files,
    routes: [
      defineRoute<Api.UploadMediaData, Api.UploadMediaResponse>(
        'POST',
        '/media',
        async ({ body }) => {
          const key = crypto.randomUUID().replaceAll('-', '');
          files.set(key, { purpose: body.purpose, content: await body.file.arrayBuffer() });
          return { key };
        },
      ),
      defineRoute<Api.GetMediaData, ArrayBuffer>('GET', '/media/{key}', ({ path }) => {
        const file = files.get(path.key);
        if (!file) throw new HttpError(404, 'not_found');
        return file.content;
      }),
    ],
  };
}
