import nodemailer from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

// Shorter than the app's request timeout, so that the user sees the server's message.
const SMTP_TIMEOUT_MS = 5000;
const TIMEOUT_OPTIONS = ['dnsTimeout', 'connectionTimeout', 'greetingTimeout', 'socketTimeout'];

export function createSmtpMailer(smtpUrl: string, sender: string): Mailer {
  // Nodemailer reads connection options from the URL's query string.
  const url = new URL(smtpUrl);
  for (const option of TIMEOUT_OPTIONS.filter(name => !url.searchParams.has(name))) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = nodemailer.createTransport(url.href);
  return {
    sendMail: async mail => {
      await transport.sendMail({...mail, from: sender});
    },
  };
}
