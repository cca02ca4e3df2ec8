import nodemailer from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

/** The properties that Nodemailer adds to its errors. */
interface SmtpError extends NodeJS.ErrnoException {
  responseCode?: number;
  timeoutType?: string;
}

// Shorter than the app's request timeout, so that the user sees the server's message.
const SMTP_TIMEOUT_MS = 5000;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

const SETUP_ERROR_CODES = ['EDNS', 'ETLS', 'EAUTH'];
const SETUP_TIMEOUT_TYPES = ['CONNECT_TIMEOUT', 'GREETING_TIMEOUT', 'UPGRADE_TIMEOUT'];

/** False when the connection failed at a stage where the gateway may already have had the mail. */
export function isMailUnsent(error: unknown): boolean {
  const {code = '', responseCode, syscall, timeoutType = ''} = error as SmtpError;
  return (
    responseCode !== undefined ||
    syscall === 'connect' ||
    error instanceof AggregateError ||
    SETUP_ERROR_CODES.includes(code) ||
    SETUP_TIMEOUT_TYPES.includes(timeoutType)
  );
}

/** Adds the options that `smtpUrl` leaves unset. Nodemailer reads them from the query string. */
export function addDefaultSmtpOptions(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  const defaultOptions = {
    // Covers the DNS lookup, the greeting and STARTTLS too.
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
    // Otherwise the password and the codes go in clear text when STARTTLS is not offered.
    requireTLS: !LOOPBACK_HOSTNAMES.includes(url.hostname),
  };
  for (const [name, value] of Object.entries(defaultOptions)) {
    if (!url.searchParams.has(name)) {
      url.searchParams.set(name, String(value));
    }
  }
  return url.href;
}

export function createSmtpMailer(smtpUrl: string, sender: string): Mailer {
  const transport = nodemailer.createTransport(addDefaultSmtpOptions(smtpUrl));
  return {
    sendMail: async mail => {
      await transport.sendMail({...mail, from: sender});
    },
  };
}
