import { spawnSync } from 'node:child_process';
import { SetupError, type Config } from '../config';

/** Production refuses to start where sign-in, recordings or encryption could not work. */
export function checkProduction({ smtpUrl, tls, trustedProxies }: Config): void {
  const missing = [
    smtpUrl === null && 'SMTP_URL, to mail sign-in codes',
    tls === null &&
      trustedProxies === null &&
      'TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES for a proxy that does TLS',
    spawnSync('ffmpeg', ['-version']).error && 'ffmpeg on the PATH, to convert recordings',
  ].filter(Boolean);
  if (missing.length > 0) {
    throw new SetupError(`Production mode needs:\n- ${missing.join('\n- ')}`);
  }
}
