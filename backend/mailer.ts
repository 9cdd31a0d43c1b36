import type { Config } from './config';
import type { Log } from './log';

export interface Mailer {
  sendSignInCode(address: string, code: string, validMinutes: number): Promise<void>;
}

const SMTP_TIMEOUT_MS = 8000;

function signInText(code: string, validMinutes: number): string {
  return [
    'Guten Tag,',
    `Ihr Anmeldecode für Sprachweg lautet: ${code}`,
    `Er gilt ${validMinutes} Minuten. Bitte geben Sie ihn nicht weiter.`,
    'Sie haben keinen Code angefordert? Dann können Sie diese Nachricht löschen.',
  ].join('\n\n');
}

export function createMailer({ smtpUrl, mailFrom, mode }: Config, log: Log): Mailer {
  if (smtpUrl === null) {
    return { sendSignInCode: async (_address, code) => log.info(`Sign-in code: ${code}`) };
  }
  return {
    async sendSignInCode(address, code, validMinutes) {
      const { createTransport } = await import('nodemailer');
      await createTransport({
        url: smtpUrl,
        requireTLS: mode === 'production',
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      }).sendMail({
        from: mailFrom,
        to: { name: '', address },
        subject: 'Ihr Anmeldecode für Sprachweg',
        text: signInText(code, validMinutes),
      });
    },
  };
}
