import {formatDecimalAmount} from '@gallihaat/models/money';

const PHOTO_URL_FIELD = /"\w*[pP]hotoUrls?":\[?"([^"]*)"/g;

function listUserValues(user, stores) {
  const sellers = stores.filter(store => store.buyer === user).map(store => store.owner);
  return [
    {name: 'phone', value: user.phone.slice(-10), readers: [user, ...sellers]},
    {name: 'lat', value: user.lat, readers: [user]},
    {name: 'lng', value: user.lng, readers: [user]},
    {name: 'pushToken', value: user.pushToken, readers: [user]},
  ];
}

function listStoreValues({owner, buyer, secrets}) {
  const {customPriceMinor} = secrets;
  return [
    // The buyer has no UPI order.
    {name: 'upiId', value: secrets.upiId, readers: [owner]},
    {name: 'customerLabel', value: secrets.customerLabel, readers: [owner]},
    {name: 'ledgerNote', value: secrets.ledgerNote, readers: [owner]},
    {name: 'unregisteredPhone', value: secrets.unregisteredPhone.slice(-10), readers: [owner]},
    {name: 'address', value: secrets.address, readers: [owner, buyer]},
    // With the colon of its JSON field, the number cannot match part of a UUID.
    {name: 'customPriceMinor', value: `:${customPriceMinor}`, readers: [owner, buyer]},
    {name: 'customPrice', value: formatDecimalAmount(customPriceMinor), readers: [owner, buyer]},
    {name: 'messageText', value: secrets.messageText, readers: [owner, buyer]},
    {name: 'groupText', value: secrets.groupText, readers: [owner, buyer]},
    {name: 'inviteCode', value: secrets.inviteCode, readers: [owner, buyer]},
  ];
}

/**
 * Names each private value in `output` that `reader` may not see and did not send in `input`, and
 * each photo URL that is not the server's own.
 */
export function findLeaks(scenario, reader, output, input = {}) {
  const stores = [scenario.store, scenario.otherStore];
  const outputText = JSON.stringify(output);
  const inputText = JSON.stringify(input);
  const leakedValues = [
    ...scenario.users.flatMap(user => listUserValues(user, stores)),
    ...stores.flatMap(listStoreValues),
  ].filter(
    ({value, readers}) =>
      outputText.includes(value) && !inputText.includes(value) && !readers.includes(reader),
  );
  const foreignPhotoUrls = [...outputText.matchAll(PHOTO_URL_FIELD)]
    .map(([, url]) => url)
    .filter(url => !url.startsWith(`${scenario.server.context.settings.PUBLIC_URL}/media/`));
  return [...leakedValues.map(({name}) => name), ...foreignPhotoUrls];
}
