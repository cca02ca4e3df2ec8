import {getDeviceRecords} from '../../dev/preview/playwrightDevice';
import {pressButton} from './actions';

/** Sends the previewed card to the simulated WhatsApp, and returns its message and PNG bytes. */
export async function sendCard(page, t) {
  await pressButton(page, t('sharing:sendOnWhatsApp'));
  await pressButton(page, 'Send');
  const {message, file} = (await getDeviceRecords(page)).shares.at(-1).content;
  return {message, image: Buffer.from(file.dataUrl.split(',')[1], 'base64')};
}
