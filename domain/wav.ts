const HEADER_BYTES = 44;

/** Wraps 16-bit mono samples as a WAV file, which every device plays. */
export function encodeWav(samples: Int16Array, sampleRate: number): ArrayBuffer {
  const file = new ArrayBuffer(HEADER_BYTES + samples.byteLength);
  const header = new DataView(file);
  const writeTag = (offset: number, tag: string): void =>
    [...tag].forEach((letter, index) => header.setUint8(offset + index, letter.charCodeAt(0)));
  writeTag(0, 'RIFF');
  header.setUint32(4, file.byteLength - 8, true);
  writeTag(8, 'WAVEfmt ');
  header.setUint32(16, 16, true);
  header.setUint16(20, 1, true);
  header.setUint16(22, 1, true);
  header.setUint32(24, sampleRate, true);
  header.setUint32(28, sampleRate * 2, true);
  header.setUint16(32, 2, true);
  header.setUint16(34, 16, true);
  writeTag(36, 'data');
  header.setUint32(40, samples.byteLength, true);
  new Int16Array(file, HEADER_BYTES).set(samples);
  return file;
}
