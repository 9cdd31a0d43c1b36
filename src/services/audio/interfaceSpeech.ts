import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import type { Speech } from './speaker';

/** An interface sentence as something to say. It is the same for everyone, so it may be in an address. */
export function interfaceSpeech(text: string): Required<Speech> {
  const query = encodeURIComponent(text);
  return {
    text,
    recordingKey: null,
    speechKey: `say-${bytesToHex(sha256(query)).slice(0, 16)}.wav`,
    speechPath: `/speech?text=${query}`,
  };
}
