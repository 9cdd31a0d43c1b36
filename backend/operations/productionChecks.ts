import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { SetupError, type Config } from '../config';

function certificateFault({ certFile, keyFile }: NonNullable<Config['tls']>): string | null {
  try {
    createSecureContext({ cert: readFileSync(certFile), key: readFileSync(keyFile) });
    return null;
  } catch (error) {
    return `a PEM certificate in TLS_CERT_FILE and its key in TLS_KEY_FILE (${(error as Error).message})`;
  }
}

/** Production refuses to start where sign-in, recordings or encryption could not work. */
export function checkProduction({ smtpUrl, tls, trustedProxies }: Config): void {
  const missing = [
    smtpUrl === null && 'SMTP_URL, to mail sign-in codes',
    tls === null &&
      trustedProxies === null &&
      'TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES for a proxy that does TLS',
    tls !== null && certificateFault(tls),
    spawnSync('ffmpeg', ['-version']).error && 'ffmpeg on the PATH, to convert recordings',
  ].filter(Boolean);
  if (missing.length > 0) {
    throw new SetupError(`Production mode needs:\n- ${missing.join('\n- ')}`);
  }
}
