import {formatDecimalAmount} from './money';
import {isTotalAgreed, type OrderDetail} from './order';
import {findPaymentRefusal, getAmountDueMinor} from './orderPayment';

export interface UpiPayment {
  upiId: string;
  /** ASCII. */
  payeeName: string;
  orderNumber: number;
  amountMinor: number;
}

/** Built without URLSearchParams, which writes a space as "+" and "@" as "%40". */
export function buildUpiUrl({upiId, payeeName, orderNumber, amountMinor}: UpiPayment): string {
  const parameters = [
    `pa=${encodeURIComponent(upiId).replace('%40', '@')}`,
    `pn=${encodeURIComponent(payeeName)}`,
    `am=${formatDecimalAmount(amountMinor)}`,
    'cu=INR',
    `tr=GH${orderNumber}`,
    `tn=${encodeURIComponent(`GalliHaat order ${orderNumber}`)}`,
  ];
  return `upi://pay?${parameters.join('&')}`;
}

/** What the buyer can pay by link, or the seller can collect by QR code. Null when nothing is. */
export function getDueUpiPayment(order: OrderDetail): UpiPayment | null {
  const {upiId, upiPayeeName: payeeName, number: orderNumber} = order;
  const amountMinor = getAmountDueMinor(order);
  const canRecordPayment = !findPaymentRefusal(order, order.role === 'buyer' ? 'claim' : 'confirm');
  return upiId && payeeName && amountMinor > 0 && canRecordPayment && isTotalAgreed(order)
    ? {upiId, payeeName, orderNumber, amountMinor}
    : null;
}
