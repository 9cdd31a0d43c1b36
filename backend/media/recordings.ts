import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { LIMITS } from '../../domain/limits';
import { FileFault } from './fileKinds';

const TIME_LIMIT_MS = 5 * 60_000;
/** A recorder that stops at the limit overshoots it a little. */
const LONGEST_SECONDS = LIMITS.recordingSeconds + 1;
const FIT_960 =
  "scale='min(960,iw)':'min(960,ih)':force_original_aspect_ratio=decrease:force_divisible_by=2";

export type RecordingKind = 'audio' | 'video';

interface Probe {
  streams?: { codec_type: string; disposition: { attached_pic: number } }[];
  format?: { duration?: string };
}

async function run(program: 'ffmpeg' | 'ffprobe', args: string[]): Promise<string> {
  try {
    const { stdout } = await promisify(execFile)(program, ['-v', 'fatal', ...args], {
      timeout: TIME_LIMIT_MS,
      killSignal: 'SIGKILL',
      // It reads strangers' files, and has no use for the server's passwords.
      env: { PATH: process.env.PATH },
    });
    return stdout;
  } catch (error) {
    const { code } = error as { code?: unknown };
    throw typeof code === 'number' ? new FileFault('broken_file') : error;
  }
}

/** Some formats can name other files or addresses to read, so ffmpeg may not choose one itself. */
function input(file: string, container: string): string[] {
  return ['-protocol_whitelist', 'file', '-f', container, '-i', `file:${file}`];
}

async function probe(
  file: string,
  container: string,
): Promise<{ kind: RecordingKind; seconds: number }> {
  const entries = 'format=duration:stream=codec_type:stream_disposition=attached_pic';
  const { streams = [], format } = JSON.parse(
    await run('ffprobe', [...input(file, container), '-show_entries', entries, '-of', 'json']),
  ) as Probe;
  const types = streams.filter(s => !s.disposition.attached_pic).map(s => s.codec_type);
  const kind = (['video', 'audio'] as const).find(type => types.includes(type));
  if (!kind) {
    throw new FileFault('broken_file');
  }
  // A browser's recording does not state its length.
  const seconds = Number(format?.duration) || 0;
  if (seconds > LONGEST_SECONDS) {
    throw new FileFault('too_long');
  }
  return { kind, seconds };
}

/** Writes AAC, and H.264 where there is a picture, as MP4 without metadata or location. */
export async function convertRecording(
  file: string,
  container: string,
  target: string,
): Promise<RecordingKind> {
  const { kind, seconds } = await probe(file, container);
  const picture = `-map 0:V:0 -vf fps=30,${FIT_960} -pix_fmt yuv420p -c:v libx264 -preset veryfast`;
  const options = [
    kind === 'video' ? picture : '-vn',
    '-map 0:a:0? -c:a aac -b:a 96k -ac 1 -ar 44100',
    '-map_metadata -1 -map_chapters -1 -fflags +bitexact -movflags +faststart',
    `-t ${LONGEST_SECONDS + 1} -nostdin -y -f mp4`,
  ];
  await run('ffmpeg', [...input(file, container), ...options.join(' ').split(' '), target]);
  const converted = await probe(target, 'mov');
  const isCutOff = container === 'mov' && converted.seconds < seconds * 0.9 - 0.2;
  if (converted.seconds === 0 || isCutOff) {
    throw new FileFault('broken_file');
  }
  return kind;
}

export async function hasFfmpeg(): Promise<boolean> {
  return run('ffprobe', ['-version']).then(
    () => true,
    () => false,
  );
}
