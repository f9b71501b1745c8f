import { fillField, pressButton } from './actions';

/** Starts on a batch's Fees section. */
export async function recordCashPayment(page, studentName, amountText) {
  await pressButton(page, new RegExp(studentName));
  await fillField(page, 'Amount (₹)', amountText);
  await pressButton(page, 'Record payment');
  await pressButton(page, 'Done');
}
