import { mkdir, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { Log } from './log';
import { newSecret } from './secrets';
import type { Settings } from './settings';

export interface Letter {
  to: string;
  subject: string;
  text: string;
}

export type SendMail = (letter: Letter) => Promise<void>;

export function createMailer(settings: Settings, log: Log): SendMail {
  const { SMTP_URL, MAIL_FROM = 'sensor-alert@localhost', DATA_DIR } = settings;

  return async letter => {
    // Loaded on first use: most servers seldom send mail.
    const { createTransport } = await import('nodemailer');
    const mail = {
      ...letter,
      from: MAIL_FROM,
      to: { name: '', address: letter.to },
    };
    if (SMTP_URL) {
      await createTransport(SMTP_URL).sendMail(mail);
      return;
    }
    const composer = createTransport({ streamTransport: true, buffer: true });
    const { message } = await composer.sendMail(mail);
    const folder = resolve(DATA_DIR, 'mail');
    const file = resolve(folder, `${Date.now()}-${newSecret(4)}.eml`);
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await writeFile(file, message, { mode: 0o600 });
    log.warn({ file }, 'SMTP_URL is not set, so a mail was written to a file');
  };
}
