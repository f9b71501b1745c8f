import { readFile } from 'node:fs/promises';
import {
  addActiveStudent,
  createClassroom,
  createFeeFixture,
  RAZORPAY_KEYS,
  startFakeRazorpay,
} from '@tuition/dev/testing';
import { addRollStudent } from '../dev/support/roll';
import {
  buildBatchPath,
  captureScreen,
  chooseOption,
  expect,
  fillField,
  findButton,
  findField,
  findText,
  openTab,
  pressButton,
  test,
} from './support';
import { recordCashPayment } from './support/fees';
import { captureWhatsAppMessage } from './support/whatsApp';

async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

test('acceptance check 8: ₹1,000 in cash on a ₹1,500 fee is partial with a balance of ₹500', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server);
  await addActiveStudent(classroom);
  const page = await openDevice(classroom.owner, `${buildBatchPath(classroom)}?section=fees`);
  await recordCashPayment(page, 'Aarav Mehta', '₹1,000');
  await expect(findText(page, 'Partial')).toBeVisible();
  await expect(findText(page, 'Balance ₹500')).toBeVisible();
  await captureScreen(page, 'fees-batch');
});

test('a tutor collects three months of fees by cash, UPI and link', async ({ server, openDevice }) => {
  const fixture = await createFeeFixture(server, { plan: 'growth' });
  const { owner, student } = fixture;
  const shraddha = await addRollStudent(fixture, { name: 'श्रद्धा त्रिपाठी', guardianPhone: '98765 43210' });
  await addRollStudent(fixture, { name: 'Kabir Rao' });
  await fixture.payFee(1500);
  await fixture.setDate('2037-03-05');
  await owner.api.fees.recordPayment({ ...shraddha, amountInr: 3000, mode: 'online', paidOn: '2037-02-07' });
  await server.runJob('post-dues');
  const tutor = await openDevice(owner);

  await test.step('Tutor Home shows the dues and the revenue chart', async () => {
    await expect(findButton(tutor, 'Feb, Due ₹4,500, Collected ₹3,000')).toBeVisible();
    await tutor.locator('path[stroke-dasharray][d^="M0"]').first().scrollIntoViewIfNeeded();
    await captureScreen(tutor, 'fees-home');
    await pressButton(tutor, 'Fee dues ₹9,000');
    await expect(findButton(tutor, 'Kabir Rao Since 10 Jan 2037 ₹4,500')).toBeVisible();
  });

  await test.step('a full cash payment takes two taps and gives a receipt', async () => {
    await pressButton(tutor, /^Kabir Rao/);
    await captureScreen(tutor, 'fees-payment');
    await pressButton(tutor, 'Record payment');
    await expect(findText(tutor, '₹4,500 recorded')).toBeVisible();
    await captureScreen(tutor, 'fees-payment-recorded');
    expect(await downloadFile(tutor, 'Share receipt')).toEqual({
      name: 'receipt-2036-37-0003.pdf',
      text: expect.stringMatching(/^%PDF/),
    });
    await pressButton(tutor, 'Done');
    await expect(findText(tutor, 'Kabir Rao')).toBeHidden();
  });

  await test.step('the tutor adds her UPI id', async () => {
    await pressButton(tutor, 'More actions for Fees');
    await pressButton(tutor, 'Online payments');
    await chooseOption(tutor, 'Razorpay');
    await captureScreen(tutor, 'fees-settings');
    await chooseOption(tutor, 'My UPI id');
    await fillField(tutor, 'UPI id', 'asha@okbank');
    await pressButton(tutor, 'Save');
  });

  await test.step('a guardian pays from a WhatsApp reminder, and the tutor confirms with one tap', async () => {
    const message = await captureWhatsAppMessage(tutor, () =>
      pressButton(tutor, 'Remind श्रद्धा त्रिपाठी on WhatsApp'),
    );
    expect(message.phone).toBe('919876543210');
    const guardian = await openDevice(undefined, message.text.match(/http\S+/)[0]);
    await expect(guardian.getByRole('link', { name: 'Pay with a UPI app' })).toHaveAttribute(
      'href',
      /pa=asha@okbank.*am=1500\.00/,
    );
    await captureScreen(guardian, 'fees-pay-page');
    await fillField(guardian, 'UPI reference', '506412345678');
    await pressButton(guardian, 'I have paid');
    await expect(guardian.getByRole('alert')).toContainText('waiting to be confirmed');
    await expect(findText(tutor, 'Ref 506412345678')).toBeVisible();
    await captureScreen(tutor, 'fees-dues');
    await pressButton(tutor, 'Confirm ₹1,500 from श्रद्धा त्रिपाठी');
    await expect(findText(tutor, 'श्रद्धा त्रिपाठी')).toHaveCount(0);
    await guardian.reload();
    await expect(findText(guardian, 'Nothing is due')).toBeVisible();
  });

  await test.step('the tutor gives a concession, waives a month and adds instalments', async () => {
    await pressButton(tutor, /^Aarav Mehta/);
    await pressButton(tutor, 'Statement');
    await pressButton(tutor, 'Concession for Class 10 Maths');
    await fillField(tutor, 'Concession each month (₹)', '300');
    await captureScreen(tutor, 'fees-terms');
    await pressButton(tutor, 'Save');
    await pressButton(tutor, /^February 2037/);
    await captureScreen(tutor, 'fees-adjust');
    await pressButton(tutor, 'Waive');
    await pressButton(tutor, 'Add charge');
    await fillField(tutor, 'What it is for', 'JEE course');
    await fillField(tutor, 'Amount (₹)', '40,000');
    await pressButton(tutor, 'Add instalment');
    await pressButton(tutor, 'Add instalment');
    await expect(findText(tutor, 'Total ₹1,20,000')).toBeVisible();
    await captureScreen(tutor, 'fees-charge');
    await pressButton(tutor, 'Save');
    await expect(findText(tutor, '₹41,200')).toBeVisible();
  });

  await test.step('a mistaken payment is reversed', async () => {
    await pressButton(tutor, 'Record payment');
    await pressButton(tutor.getByRole('dialog'), 'Record payment');
    await pressButton(tutor, 'Done');
    await pressButton(tutor, /^Receipt 2036-37\/0005/);
    await pressButton(tutor, 'Reverse');
    await fillField(tutor, 'Reason', 'Wrong student');
    await captureScreen(tutor, 'fees-reverse');
    await pressButton(tutor, 'Reverse ₹41,200');
    await expect(findButton(tutor, /^Reversal of 2036-37\/0005/)).toBeVisible();
    await findText(tutor, 'Balance due').scrollIntoViewIfNeeded();
    await captureScreen(tutor, 'fees-statement');
  });

  await test.step('the day’s collection, the revenue and the export agree', async () => {
    await pressButton(tutor, 'Back');
    await openTab(tutor, 'By month');
    await expect(findText(tutor, '₹3,000 of ₹44,200 paid')).toBeVisible();
    await captureScreen(tutor, 'fees-month');
    await openTab(tutor, 'Collection');
    await expect(findText(tutor, 'Cash ₹4,500 · Online ₹1,500')).toBeVisible();
    await captureScreen(tutor, 'fees-collection');
    await openTab(tutor, 'Revenue');
    await expect(findButton(tutor, 'Mar, Due ₹44,200, Collected ₹6,000')).toBeVisible();
    await captureScreen(tutor, 'fees-revenue');
    await pressButton(tutor, 'Export for the accountant');
    await chooseOption(tutor, 'CSV');
    await captureScreen(tutor, 'fees-export');
    expect((await downloadFile(tutor, 'Download')).text).toContain('05/03/2037,Reversal,2036-37/0005,-41200');
  });

  await test.step('the student sees what he owes, pays by link and gets the receipt', async () => {
    await owner.api.paymentLinks.saveSettings({ workspaceId: fixture.workspaceId, method: 'none' });
    const page = await openDevice(student);
    await expect(findText(page, 'Fees to pay: ₹41,200')).toBeVisible();
    await captureScreen(page, 'fees-student-home');
    await pressButton(page, 'View');
    await expect(findButton(page, 'Pay ₹41,200')).toBeVisible();
    await captureScreen(page, 'fees-student');
    const [paymentPage] = await Promise.all([
      page.context().waitForEvent('page'),
      pressButton(page, 'Pay ₹41,200'),
    ]);
    await pressButton(paymentPage, 'Pay ₹41,200');
    await expect(findText(page, 'Nothing is due')).toBeVisible();
    expect((await downloadFile(page, 'Download receipt 2036-37/0006')).text).toMatch(/^%PDF/);
  });
});

test('a new Basic workspace explains its empty fee screens', async ({ server, openDevice }) => {
  const { owner, workspaceId } = await createClassroom(server);
  const page = await openDevice(owner, `/w/${workspaceId}/fees`);
  await expect(findText(page, 'Nobody owes anything')).toBeVisible();
  await captureScreen(page, 'fees-empty');
  await openTab(page, 'Revenue');
  await expect(findButton(page, 'See plans')).toBeVisible();
});

test('offline, a payment says that it needs a connection and keeps what was typed', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server);
  await addActiveStudent(classroom);
  const page = await openDevice(classroom.owner, `/w/${classroom.workspaceId}/fees`);
  await pressButton(page, /^Aarav Mehta/);
  await page.context().setOffline(true);
  await fillField(page, 'Amount (₹)', '700');
  await pressButton(page, 'Record payment');
  await expect(findText(page, /^Payments need a connection/)).toBeVisible();
  await expect(findField(page, 'Amount (₹)')).toHaveValue('700');
});

const razorpayTest = test.extend({
  razorpay: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
    async ({}, provide) => {
      const razorpay = await startFakeRazorpay();
      await provide(razorpay);
      razorpay.stop();
    },
    { scope: 'test' },
  ],
  services: ({ razorpay }, provide) => provide({ paymentLinks: [razorpay.adapter] }),
});

razorpayTest('a link that cannot be made suggests cash', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  await addActiveStudent(classroom);
  const page = await openDevice(classroom.owner, `/w/${classroom.workspaceId}/fees`);
  await pressButton(page, /^Aarav Mehta/);
  await pressButton(page, 'Send payment link');
  await expect(findButton(page, 'Remind without a link')).toBeVisible();
  await captureScreen(page, 'fees-link-failed');
  await pressButton(page, 'Record as cash instead');
  await pressButton(page, 'Record payment');
  await expect(findText(page, '₹1,500 recorded')).toBeVisible();
});

razorpayTest(
  'a guardian pays a link through Razorpay’s checkout',
  async ({ server, openDevice, razorpay }) => {
    const classroom = await createClassroom(server);
    const { owner, workspaceId } = classroom;
    await addActiveStudent(classroom);
    await owner.api.paymentLinks.saveSettings({ workspaceId, method: 'razorpay', ...RAZORPAY_KEYS });
    const page = await openDevice(owner, `/w/${workspaceId}/fees`);
    await pressButton(page, /^Aarav Mehta/);
    await pressButton(page, 'Send payment link');
    const guardian = await openDevice(undefined, await findText(page, /\/pay\//).innerText());
    await captureScreen(page, 'fees-link');

    await guardian.exposeFunction('payOrder', (orderId) => razorpay.payOrder(orderId).returnFields);
    const fakeCheckoutScript = `function Razorpay(options) {
    this.open = async () => {
      const { paymentId, signature } = await payOrder(options.order_id);
      options.handler({ razorpay_payment_id: paymentId, razorpay_signature: signature });
    };
  }`;
    await guardian.route('https://checkout.razorpay.com/**', (route) =>
      route.fulfill({ contentType: 'text/javascript', body: fakeCheckoutScript }),
    );
    await pressButton(guardian, 'Pay ₹1,500');
    await expect(findText(guardian, 'Nothing is due')).toBeVisible();
  },
);
