import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import { PACKAGE_ROOT } from '../packageRoot';

const IDLE_MS = 30_000;

/** A sound as the synthesiser reports it. A pause has no letters. */
export interface TimedSound {
  ipa: string;
  startMs: number;
}

export interface Utterance {
  samples: Int16Array;
  sampleRate: number;
  sounds: TimedSound[];
}

let worker: Worker | null = null;
let idleTimer: NodeJS.Timeout | undefined;
let queue: Promise<unknown> = Promise.resolve();

function dismiss(): void {
  void worker?.terminate();
  worker = null;
}

async function ask(markup: string): Promise<Utterance> {
  clearTimeout(idleTimer);
  const thread = (worker ??= new Worker(path.join(PACKAGE_ROOT, 'backend/media/voiceWorker.mjs'), {
    execArgv: [],
  }));
  thread.ref();
  thread.postMessage(markup);
  try {
    const [utterance] = await once(thread, 'message');
    thread.unref();
    idleTimer = setTimeout(dismiss, IDLE_MS).unref();
    return utterance as Utterance;
  } catch (error) {
    dismiss();
    throw error;
  }
}

/** Speaks eSpeak markup, one utterance after another. The voice takes memory only while in use. */
export function utter(markup: string): Promise<Utterance> {
  const utterance = queue.then(() => ask(markup));
  queue = utterance.catch(() => undefined);
  return utterance;
}
