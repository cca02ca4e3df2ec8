import {mergeLines} from './cartLines';

const ONION = {storeItemId: 'onion', qty: 0.1, unit: 'kg', note: ''};
const SOAP = {requestText: 'Soap', qty: 1, unit: 'piece', note: ''};

test('adds the quantities of one item without floating-point error', () => {
  expect(mergeLines([ONION, {...ONION, qty: 0.2}])).toEqual([{...ONION, qty: 0.3}]);
});

test('keeps an earlier note', () => {
  expect(mergeLines([{...SOAP, note: 'neem'}, SOAP])).toMatchObject([{note: 'neem'}]);
});

test('replaces an item whose unit changed', () => {
  const onionPack = {...ONION, qty: 1, unit: 'pack'};

  expect(mergeLines([ONION, onionPack])).toEqual([onionPack]);
});

test('keeps requests in different units apart', () => {
  expect(mergeLines([SOAP, {...SOAP, unit: 'pack'}])).toHaveLength(2);
});
