import type {Mail, Mailer} from '../../../server/src/gateways/mailer';

interface SentSms {
  phone: string;
  text: string;
  /** The six-digit one-time code in `text`, if it has one. */
  code: string | undefined;
}

export class FakeMailer implements Mailer {
  readonly sentMessages: SentSms[] = [];

  constructor(private readonly onSend?: (sms: SentSms) => void) {}

  async sendMail({to, text}: Mail): Promise<void> {
    const sms = {phone: `+${to.split('@')[0]}`, text, code: /^\d{6}\b/.exec(text)?.[0]};
    this.sentMessages.push(sms);
    this.onSend?.(sms);
  }

  getLatestCode(phone: string): string | undefined {
    return this.sentMessages.findLast(sms => sms.phone === phone && sms.code)?.code;
  }
}
