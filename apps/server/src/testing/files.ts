import { glob } from 'node:fs/promises';
import { TUS_HEADERS, type MediaPurpose } from '@coursemate/contract';
import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
  type Rotation,
} from 'mediabunny';
import sharp from 'sharp';
import type { Student } from './students.ts';

export const LOCATION = '+06.8650+007.4083/';

/** A green picture whose top left quarter is red, to show which way up it is. */
export function picture(width = 300, height = 200) {
  const corner = {
    width: Math.ceil(width / 2),
    height: Math.ceil(height / 2),
    channels: 3,
    background: 'red',
  } as const;
  return sharp({ create: { width, height, channels: 3, background: 'lime' } }).composite([
    { input: { create: corner }, gravity: 'northwest' },
  ]);
}

export const photo = (width?: number, height?: number) => picture(width, height).jpeg().toBuffer();

/** A well-formed MP4 that records a location. Its frames are filler, so only a player can tell. */
export async function silentVideo({
  seconds = 2,
  rotation = 0,
}: { seconds?: number; rotation?: Rotation } = {}): Promise<Buffer> {
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target });
  const frames = new EncodedVideoPacketSource('av1');
  output.addVideoTrack(frames, { rotation });
  output.setMetadataTags({ comment: LOCATION, raw: { '©xyz': LOCATION } });
  await output.start();
  const decoderConfig = { codec: 'av01.0.00M.08', codedWidth: 320, codedHeight: 180 };
  for (let frame = 0; frame < Math.round(seconds * 10); frame++) {
    await frames.add(new EncodedPacket(new Uint8Array(200), 'key', frame / 10, 0.1), {
      decoderConfig,
    });
  }
  await output.finalize();
  return Buffer.from(target.buffer ?? new ArrayBuffer(0));
}

interface UploadOptions {
  purpose?: MediaPurpose;
  name?: string;
  requestKey?: string;
}

export function upload({ api }: Student, bytes: Uint8Array, options: UploadOptions = {}) {
  const { purpose = 'post', name = 'file', requestKey } = options;
  const data = new FormData();
  data.append('file', new Blob([new Uint8Array(bytes)]), name);
  return api.uploadMedia({ query: { purpose }, requestKey, transfer: { data } });
}

export async function startResumable(
  { api }: Student,
  length: number,
  purpose: MediaPurpose = 'post',
) {
  const headers = { ...TUS_HEADERS, 'upload-length': length };
  const started = await api.startUpload({ query: { purpose }, transfer: { headers } });
  const params = { id: String(started.headers['location']).split('/').at(-1) ?? '' };
  return {
    params,
    append(offset: number, data: Buffer) {
      const chunk = { 'upload-offset': offset, 'content-type': 'application/offset+octet-stream' };
      return api.appendToUpload({
        params,
        transfer: { data, headers: { ...TUS_HEADERS, ...chunk } },
      });
    },
    async offset() {
      const head = await api.getUploadOffset({ params, transfer: { headers: TUS_HEADERS } });
      return Number(head.headers['upload-offset']);
    },
    finish: () => api.finishUpload({ params }),
  };
}

/** Every file in an installation's media and upload folders. */
export async function filesOnDisk(dataDir: string): Promise<string[]> {
  const entries = await Array.fromAsync(
    glob('{media,uploads}/**', { cwd: dataDir, withFileTypes: true }),
  );
  return entries
    .filter((entry) => entry.isFile())
    .map(({ name }) => name)
    .toSorted();
}

export async function download(url: string, { accessToken }: Student, headers = {}) {
  const response = await fetch(url, {
    headers: { authorization: `Bearer ${accessToken}`, ...headers },
  });
  return {
    status: response.status,
    headers: response.headers,
    bytes: Buffer.from(await response.arrayBuffer()),
  };
}
