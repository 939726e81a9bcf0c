import { TUS_HEADERS } from '@coursemate/contract';
import { stringifySetCookie } from 'cookie';
import { MEDIA_COOKIE } from '../../http/gate.ts';
import type { Handlers } from '../../http/handlers.ts';
import type { Context } from '../../platform/context.ts';
import { sendFile } from './download.ts';
import { receiveMultipart } from './multipart.ts';
import { presentMedia } from './present.ts';
import { ResumableUploads } from './resumable.ts';

/** The longest that browsers allow. The pass itself stops working when its sign-in ends. */
const COOKIE_SECONDS = 400 * 24 * 3600;

export function createMediaHandlers(serverContext: Context) {
  const uploads = new ResumableUploads(serverContext);

  return {
    async uploadMedia(context, { viewer, query, requestKey, http }) {
      await context.limits.spend('uploadsByAccount', viewer.id);
      const details = { ownerId: viewer.id, purpose: query.purpose, requestKey };
      return presentMedia(await receiveMultipart(context, http.request, details));
    },

    describeUploads: (_context, { http }) => uploads.relay(http),
    async startUpload(context, { viewer, query, http }) {
      await context.limits.spend('uploadsByAccount', viewer.id);
      await uploads.start(http, viewer.id, query.purpose);
    },
    async getUploadOffset(_context, { viewer, params, http }) {
      await uploads.require(viewer.id, params.id);
      await uploads.relay(http);
    },
    appendToUpload: async (_context, { viewer, params, http }) =>
      uploads.append(http, await uploads.require(viewer.id, params.id)),
    async cancelUpload(_context, { viewer, params, http }) {
      await uploads.cancel(viewer.id, params.id);
      void http.reply.status(204).headers(TUS_HEADERS).send();
    },
    finishUpload: async (_context, { viewer, params }) =>
      presentMedia(await uploads.finish(viewer.id, params.id)),

    getMediaPass({ keys, config }, { viewer, http }) {
      const token = keys.mediaPass.sign({ sub: viewer.id, sid: viewer.signInId });
      const cookie = stringifySetCookie({
        name: MEDIA_COOKIE,
        value: token,
        path: '/media',
        httpOnly: true,
        sameSite: 'strict',
        secure: config.publicUrl?.startsWith('https:'),
        maxAge: COOKIE_SECONDS,
      });
      http.reply.header('set-cookie', cookie);
      return { token };
    },
    getMediaFile: (context, { viewer, params, http }) => sendFile(context, http, viewer.id, params),
    getMediaRendition: (context, { viewer, params, http }) =>
      sendFile(context, http, viewer.id, params),
  } satisfies Partial<Handlers>;
}
