import {BUYER, STORE_ID, TEST_START_TIME} from './renderApp';

export const ORDER_ID = '00000000-0000-4000-8000-00000000d001';

/** 1 kg of a catalog item at ₹100 a kg. */
export function buildOrderLine(fields = {}) {
  return {
    id: '00000000-0000-4000-8000-00000000d101',
    storeItemId: '00000000-0000-4000-8000-00000000d201',
    globalProductId: null,
    requestText: null,
    name: 'Rice',
    qty: 1,
    unit: 'kg',
    unitPriceMinor: 10_000,
    lineTotalMinor: 10_000,
    originalQty: null,
    originalUnit: null,
    originalUnitPriceMinor: null,
    note: '',
    isRequest: false,
    isUnavailable: false,
    ...fields,
  };
}

/** A newly placed ₹100 cash pickup, as its buyer receives it. */
export function buildOrderDetail(fields = {}) {
  return {
    id: ORDER_ID,
    number: 1001,
    storeId: STORE_ID,
    storeName: 'Test Kirana',
    storeCategory: 'grocery',
    storePhotoUrl: null,
    buyerId: BUYER.id,
    buyerName: BUYER.name,
    lines: [buildOrderLine()],
    lineCount: 1,
    linePreview: 'Rice',
    hasUnpricedLine: false,
    offerId: null,
    subtotalMinor: 10_000,
    discountMinor: 0,
    deliveryFeeMinor: 0,
    totalMinor: 10_000,
    fulfilment: 'pickup',
    address: null,
    pincode: null,
    paymentMethod: 'cash',
    paymentStatus: 'unpaid',
    paidMinor: 0,
    isRefundDue: false,
    state: 'placed',
    courierName: null,
    trackingRef: null,
    createdAt: TEST_START_TIME,
    updatedAt: TEST_START_TIME,
    events: [
      {
        action: 'place',
        role: 'buyer',
        state: 'placed',
        amountMinor: 10_000,
        requestId: null,
        createdAt: TEST_START_TIME,
      },
    ],
    role: 'buyer',
    buyerPhone: null,
    customer: null,
    upiId: null,
    upiPayeeName: null,
    isUpiAccepted: true,
    hasLedgerCredit: false,
    isLedgerCreditReversed: false,
    isReadOnly: false,
    ...fields,
  };
}
