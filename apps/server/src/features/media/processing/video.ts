import { open as openFile, stat } from 'node:fs/promises';
import { MB, MEDIA, videoLengthProblem } from '@coursemate/contract';
import {
  Conversion,
  FilePathSource,
  Input,
  Logging,
  LogLevel,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  WEBM,
  WebMOutputFormat,
  type InputTrack,
  type StreamTargetChunk,
} from 'mediabunny';
import { fieldProblem } from '../../../platform/problem.ts';
import { damaged, tooManyPixels } from './refusal.ts';
import type { Measured, Task } from './task.ts';

// It would print to the terminal what the refusal already says.
Logging.level = LogLevel.Silent;

/** A copy that comes out this much shorter than the file claims to be was cut off. */
const MISSING_SECONDS = 0.25;

const open = (path: string) =>
  new Input({ source: new FilePathSource(path), formats: [MP4, QTFF, WEBM, MATROSKA] });

function unusable(message: string) {
  return fieldProblem('file', message, 'wrong_type');
}

/** With the count known, the index can go first in the file without the file being held in memory. */
async function packetsOf(track: InputTrack) {
  return { maximumPacketCount: (await track.computePacketStats()).packetCount };
}

/** Copies the picture and sound alone into a new container, which drops location and all else. */
async function strip(input: Input, isWebm: boolean, path: string): Promise<string> {
  const format = isWebm ? new WebMOutputFormat() : new Mp4OutputFormat({ fastStart: 'reserve' });
  // mediabunny's own file target stays open when a conversion is abandoned.
  await using file = await openFile(path, 'w');
  const sink = new WritableStream<StreamTargetChunk>({
    async write({ data, position }) {
      await file.write(data, 0, data.length, position);
    },
  });
  const conversion = await Conversion.init({
    input,
    output: new Output({
      format,
      target: new StreamTarget(sink, { chunked: true, chunkSize: MB }),
    }),
    tracks: 'primary',
    video: packetsOf,
    audio: packetsOf,
    tags: {},
  });
  if (conversion.discardedTracks.length > 0) {
    throw unusable(
      'That video is in a format that phones no longer play, such as H.263 or AMR. Save it as MP4 (H.264) and try again.',
    );
  }
  await conversion.execute();
  return format.mimeType;
}

export async function processVideo({ source, output }: Task): Promise<Measured> {
  using input = open(source);
  const picture = await input.getPrimaryVideoTrack();
  if (!picture) {
    if (!(await input.getPrimaryAudioTrack())) throw damaged('video');
    throw unusable('That file has sound but no picture. Choose a video.');
  }
  const seconds = await input.computeDuration();
  const lengthProblem = videoLengthProblem(seconds);
  if (lengthProblem) throw fieldProblem('file', lengthProblem);
  const [width, height] = [await picture.getDisplayWidth(), await picture.getDisplayHeight()];
  if (width * height > MEDIA.videoPixels) throw tooManyPixels('video', MEDIA.videoPixels);

  const codec = await picture.getCodec();
  const mime_type = await strip(input, codec === 'vp8' || codec === 'vp9', output);
  using copy = open(output);
  const duration_seconds = await copy.computeDuration();
  const claimed = (await input.getDurationFromMetadata()) ?? seconds;
  if (duration_seconds === 0 || duration_seconds < claimed - MISSING_SECONDS)
    throw damaged('video');
  return { mime_type, size_bytes: (await stat(output)).size, width, height, duration_seconds };
}
