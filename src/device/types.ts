import type { MediaKind } from '../../domain/model/media';

/** One interface per device capability. `x.ts` serves the phone app and `x.web.ts` the browser. */

export interface SecretStore {
  read(name: string): Promise<string | null>;
  /** In a browser, a secret that is not `lasting` ends with the browser session. */
  write(name: string, value: string, lasting: boolean): Promise<void>;
  remove(name: string): Promise<void>;
}

/** Private files in folders, kept out of cloud backups. Names are safe as file names. */
export interface FileStore {
  /** Stores the whole file or nothing, and rejects when storage is full. */
  write(folder: string, name: string, bytes: ArrayBuffer, mimeType: string): Promise<void>;
  /** An address that images and players can load, the same on every call; null for a missing file. */
  uriOf(folder: string, name: string): Promise<string | null>;
  readText(folder: string, name: string): Promise<string | null>;
  list(folder: string): Promise<string[]>;
  remove(folder: string, name: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;
}

/** `blocked`: the browser wants a tap before it makes any sound. */
export type PlaybackOutcome = 'finished' | 'blocked' | 'failed';

/** After a playback is stopped, its listener is not called again. */
export interface PlaybackListener {
  /** The length at normal speed, where it is known. */
  onStart(durationMs: number | null): void;
  onEnd(outcome: PlaybackOutcome): void;
}

export type StopPlayback = () => void;

export interface SoundPlayer {
  /** `rate` 1 is normal speed; the pitch stays. */
  play(uri: string, rate: number, listener: PlaybackListener): StopPlayback;
}

export interface DeviceVoice {
  /** True only for a German voice that runs on the device itself. */
  isAvailable(): Promise<boolean>;
  say(text: string, rate: number, listener: PlaybackListener): StopPlayback;
}

export interface DeviceUnlock {
  isAvailable(): Promise<boolean>;
  /** Asks for the fingerprint, face or passcode; false if refused or cancelled. */
  confirm(title: string): Promise<boolean>;
}

export interface ServerAddress {
  /** Without a trailing slash; null until a phone has been given one. */
  read(): Promise<string | null>;
  /** Absent in a browser, which talks to the server that it came from. */
  write?(address: string): Promise<void>;
}

export interface Connectivity {
  /** A hint only: calls back when the device may have come online. Returns the unsubscribe. */
  onReconnect(serverAddress: string, callback: () => void): () => void;
}

export interface Exclusive {
  /** Runs tasks of one name one after another, across browser tabs too. */
  run<T>(name: string, task: () => Promise<T>): Promise<T>;
}

export interface FileExport {
  /** Hands a text file to the user: a download in the browser, the share sheet on a phone. */
  offer(fileName: string, content: string, mimeType: string): Promise<void>;
}

export interface HardwareKeys {
  /** Keys pressed outside text fields, as `KeyboardEvent.key`. Returns the unsubscribe. */
  onKey(callback: (key: string) => void): () => void;
}

export interface ScreenReader<Target> {
  /** Moves the keyboard's focus, and the reader's with it. */
  focus(target: Target): void;
  /** Says a live region's new text, where the system does not. */
  announce(text: string): void;
}

export interface Haptics {
  pulse(kind: 'right' | 'wrong'): void;
}

export interface LaunchLink {
  /** The part from "#" on of the address that opened the app. */
  fragment: string;
}

/** A temporary file that images and players can load, until it is released. */
export interface CapturedFile {
  uri: string;
  mimeType: string;
  size: number;
}

/** An opened camera or microphone. */
export interface Recorder {
  /** What a `Viewfinder` shows; null for the microphone and for the system's camera app. */
  liveView: object | null;
  /** Takes a photo, or records until `stop` or the longest allowed time. Null if cancelled. */
  record(): Promise<CapturedFile | null>;
  stop(): void;
  /** Frees the device and drops a recording in progress. */
  close(): void;
}

/** Faults are a `Failure` with the code `permission_refused` or `capture_unavailable`. */
export interface Capture {
  /** False where the system's camera app takes photos and videos. */
  hasLiveView: boolean;
  /** Asks for the permission, if it is still open. */
  open(kind: MediaKind): Promise<Recorder>;
  /** From the gallery or the device's files; null if cancelled. */
  choose(kind: MediaKind): Promise<CapturedFile | null>;
  /** Copies a file into a folder of `files`. */
  keep(file: CapturedFile, folder: string, name: string): Promise<void>;
  release(file: CapturedFile): void;
  /** A multipart body with the file in the field `file`. */
  toForm(file: CapturedFile): Promise<FormData>;
}

export interface Printer {
  /** A browser prints the screen's part with the id `printable`; a phone shares the `summary`. */
  print(summary: string): void;
}
