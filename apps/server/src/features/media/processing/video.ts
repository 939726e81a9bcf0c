import { open as openFile, stat } from 'node:fs/promises';
import { MB, MEDIA, videoLengthProblem } from '@coursemate/contract';
import {
  Conversion,
  FilePathSource,
  Input,
  Logging,
  LogLevel,
  MATROSKA,
  MatroskaInputFormat,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  WEBM,
  WebMOutputFormat,
  type InputTrack,
  type OutputFormat,
  type StreamTargetChunk,
} from 'mediabunny';
import { fieldProblem } from '../../../platform/problem.ts';
import { declaredEnd } from './boxes.ts';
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

/** WebM stays WebM, unless it holds something that only MP4 can. */
async function formatFor(input: Input, tracks: InputTrack[]): Promise<OutputFormat> {
  const webm = new WebMOutputFormat();
  const codecs = await Promise.all(tracks.map((track) => track.getCodec()));
  const fits = codecs.every((codec) => codec && webm.getSupportedCodecs().includes(codec));
  const isMatroska = (await input.getFormat()) instanceof MatroskaInputFormat;
  return isMatroska && fits ? webm : new Mp4OutputFormat({ fastStart: 'reserve' });
}

/** Copies the picture and sound alone into a new container, which drops location and all else. */
async function strip(input: Input, format: OutputFormat, end: number | undefined, path: string) {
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
    trim: { end },
    // Sound often starts a few milliseconds before zero, which WebM cannot say.
    copy: { shiftTolerance: 1 },
    video: packetsOf,
    audio: packetsOf,
    tags: {},
  });
  if (conversion.discardedTracks.length > 0) {
    throw unusable(
      'That video is in a format that we cannot use, such as H.263, MPEG-4 Part 2 or AMR. Save it as MP4 (H.264) and try again.',
    );
  }
  await conversion.execute();
}

export async function processVideo({ source, output }: Task): Promise<Measured> {
  using input = open(source);
  const [picture, sound] = [await input.getPrimaryVideoTrack(), await input.getPrimaryAudioTrack()];
  if (!picture)
    throw sound
      ? unusable('That file has sound but no picture. Choose a video.')
      : damaged('video');
  const tracks = sound ? [picture, sound] : [picture];

  const start = Math.max(0, await input.getFirstTimestamp(tracks));
  const lastFrame = await input.computeDuration(tracks);
  const declared = (await declaredEnd(source)) ?? Infinity;
  const trimmedEnd = declared < lastFrame - MISSING_SECONDS ? declared : undefined;
  const lengthProblem = videoLengthProblem((trimmedEnd ?? lastFrame) - start);
  if (lengthProblem) throw fieldProblem('file', lengthProblem);
  const [width, height] = [await picture.getDisplayWidth(), await picture.getDisplayHeight()];
  if (width * height > MEDIA.videoPixels) throw tooManyPixels('video', MEDIA.videoPixels);

  const format = await formatFor(input, tracks);
  await strip(input, format, trimmedEnd, output);
  using copy = open(output);
  const duration_seconds = await copy.computeDuration();
  const claimed =
    (trimmedEnd ?? (await input.getDurationFromMetadata(tracks)) ?? lastFrame) - start;
  if (duration_seconds === 0 || duration_seconds < claimed - MISSING_SECONDS)
    throw damaged('video');
  return {
    mime_type: format.mimeType,
    size_bytes: (await stat(output)).size,
    width,
    height,
    duration_seconds,
  };
}
