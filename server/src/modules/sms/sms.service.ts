import {getCalendarDate} from '@gallihaat/models/calendar';
import type {ServiceContext} from '../../context';
import {isMailUnsent} from '../../gateways/mailer';
import {ApiError} from '../../http/apiError';
import {consumeRateLimit} from '../../http/rateLimits';

/** Sends `text` through the SMS-to-mail gateway, within the operator's daily limit. */
export async function sendSms(context: ServiceContext, phone: string, text: string): Promise<void> {
  const {clock, mailer, rateLimiters, settings} = context;
  const today = getCalendarDate(clock.getTimestamp());
  await consumeRateLimit(rateLimiters.smsPerDay, today, 'SMS_DAILY_LIMIT');

  const to = settings.SMS_RECIPIENT_TEMPLATE.replace('{phone}', phone.replace('+', ''));
  try {
    await mailer.sendMail({to, subject: settings.SMS_SUBJECT, text});
  } catch (error) {
    // Retries during a gateway outage must not use up the limit for the rest of the day.
    if (isMailUnsent(error)) {
      await rateLimiters.smsPerDay.reward(today);
    }
    // The gateway's response can quote the recipient, so only the error code reaches the log.
    const {code} = error as NodeJS.ErrnoException;
    throw new ApiError('SMS_UNAVAILABLE', `SMTP delivery failed with code ${code}`);
  }
}

/** The number of SMS that all processes together can still send today. */
export async function getRemainingSmsCount(context: ServiceContext): Promise<number> {
  const {clock, rateLimiters, settings} = context;
  const usage = await rateLimiters.smsPerDay.get(getCalendarDate(clock.getTimestamp()));
  return usage?.remainingPoints ?? settings.SMS_DAILY_LIMIT;
}
