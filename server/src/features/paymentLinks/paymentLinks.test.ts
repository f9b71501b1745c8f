import {
  addActiveStudent,
  buildRazorpayWebhook,
  createFeeFixture,
  getStoredCollection,
  RAZORPAY_KEYS,
  startFakeRazorpay,
  startTestServer,
} from '@tuition/dev/testing';
import { range } from 'es-toolkit';
import { afterAll, describe, expect, test } from 'vitest';
import { upiPaymentLinks } from '../../../adapters/upiPaymentLinks';
import { workspaceCollection } from '../../access';
import { paymentSettingsCollection } from './store';

const UPI_SETTINGS = { method: 'upi', upiId: 'asha@okbank' };
const RAZORPAY_SETTINGS = { method: 'razorpay', ...RAZORPAY_KEYS };
const REPORT = { reference: '1234 5678 9012', amountInr: '1,500' };

const razorpay = await startFakeRazorpay();
const server = await startTestServer({ services: { paymentLinks: [upiPaymentLinks, razorpay.adapter] } });
const peer = await server.startPeer();
afterAll(async () => {
  razorpay.stop();
  await server.stop();
});

async function createLinkFixture(settings) {
  const fixture = await createFeeFixture(server);
  const { paymentLinks } = fixture.owner.api;
  await paymentLinks.saveSettings({ workspaceId: fixture.workspaceId, ...settings });
  const { url } = await paymentLinks.create(fixture.studentParams);
  return { ...fixture, paymentLinks, url, orderId: razorpay.orders.at(-1)?.id };
}

async function fetchPage(url) {
  return (await fetch(url)).text();
}

function postForm(url, fields) {
  return fetch(url, { method: 'POST', body: new URLSearchParams(fields) });
}

async function postWebhook({ workspaceId }, webhook, serverUrl = server.url) {
  return (
    await fetch(`${serverUrl}/api/payment-webhooks/razorpay/${workspaceId}`, { method: 'POST', ...webhook })
  ).status;
}

describe('links', () => {
  test('a ₹1,500 link asks for ₹500 after ₹1,000 in cash', async () => {
    const { url, payFee } = await createLinkFixture(UPI_SETTINGS);
    await payFee(1000);
    expect(await fetchPage(url)).toContain('am=500.00');
  });

  test('a link asks for nothing once all is paid', async () => {
    const { url, payFee } = await createLinkFixture(UPI_SETTINGS);
    await payFee(1500);
    expect(await fetchPage(url)).toContain('All fees for Aarav Mehta are paid');
  });

  test('with nothing owed, a link asks for the renewal of an ending validity', async () => {
    const { owner, workspaceId, student, url, payFee } = await createLinkFixture(UPI_SETTINGS);
    await payFee(1500);
    await owner.api.enrolments.setExpiry({
      workspaceId,
      enrolmentId: student.enrolmentId,
      validUntil: '2037-01-12',
    });
    expect(await fetchPage(url)).toContain('Class 10 Maths, one more month');
  });

  test('a student keeps one address', async () => {
    const { paymentLinks, studentParams, url } = await createLinkFixture(UPI_SETTINGS);
    expect((await paymentLinks.create(studentParams)).url).toBe(url);
  });

  test('an address that has expired stays dead when a new link is sent', async () => {
    const { owner, studentParams, url, setDate } = await createLinkFixture(UPI_SETTINGS);
    await setDate('2037-04-11');
    await owner.api.paymentLinks.create(studentParams);
    expect((await fetch(url)).status).toBe(404);
  });

  test('no link is made before a method is chosen', async () => {
    const { owner, studentParams } = await createFeeFixture(server);
    await expect(owner.api.paymentLinks.create(studentParams)).rejects.toThrow('not set up yet');
  });

  test('markup in a name stays text', async () => {
    const fixture = await createLinkFixture(UPI_SETTINGS);
    const { params } = await addActiveStudent(fixture, '<b>Zoya</b>');
    expect(await fetchPage((await fixture.paymentLinks.create(params)).url)).toContain(
      'Fee for &lt;b&gt;Zoya&lt;/b&gt;',
    );
  });

  test('the page is at most 30 KB with the longest names and many dues', async () => {
    const fixture = await createLinkFixture(UPI_SETTINGS);
    const { params } = await addActiveStudent(fixture, 'க'.repeat(80));
    const instalments = range(24).map(() => ({ amountInr: 1_00_00_000, dueOn: '2037-01-01' }));
    await fixture.owner.api.fees.addCharge({ ...params, title: 'क'.repeat(60), instalments });
    await getStoredCollection(server, workspaceCollection).updateOne(
      { _id: fixture.workspaceId },
      { $set: { name: 'श'.repeat(60) } },
    );
    const page = await fetchPage((await fixture.paymentLinks.create(params)).url);
    expect(page).toContain('<svg');
    expect(Buffer.byteLength(page)).toBeLessThanOrEqual(30_000);
  });
});

describe('UPI reports', () => {
  async function createReportFixture() {
    const fixture = await createLinkFixture(UPI_SETTINGS);
    const { workspaceId, paymentLinks, url } = fixture;
    await postForm(url, REPORT);
    const [report] = await paymentLinks.listReports({ workspaceId });
    return { ...fixture, reportParams: { workspaceId, reportId: report.id } };
  }

  test('a report marks nothing as paid', async () => {
    const { getStatement } = await createReportFixture();
    expect(await getStatement()).toMatchObject({ balanceInr: 1500, entries: [] });
  });

  test('two confirmations record one payment, with the reference', async () => {
    const { paymentLinks, reportParams, getStatement } = await createReportFixture();
    await Promise.allSettled([
      paymentLinks.confirmReport(reportParams),
      paymentLinks.confirmReport(reportParams),
    ]);
    expect((await getStatement()).entries).toMatchObject([
      { amountInr: 1500, mode: 'online', reference: '123456789012' },
    ]);
  });

  test('a rejected report leaves the list, and the fee stays due', async () => {
    const { paymentLinks, reportParams, workspaceId, getStatement } = await createReportFixture();
    await paymentLinks.rejectReport(reportParams);
    expect(await paymentLinks.listReports({ workspaceId })).toEqual([]);
    expect((await getStatement()).balanceInr).toBe(1500);
  });

  test('a repeated report is stored once', async () => {
    const { paymentLinks, workspaceId, url } = await createReportFixture();
    expect((await postForm(url, REPORT)).status).toBe(200);
    expect(await paymentLinks.listReports({ workspaceId })).toHaveLength(1);
  });

  test('a reference cannot be reported for a second student', async () => {
    const fixture = await createReportFixture();
    const { url } = await fixture.paymentLinks.create((await addActiveStudent(fixture, 'Zoya Khan')).params);
    expect(await (await postForm(url, REPORT)).text()).toContain('already been sent');
  });

  test('a malformed reference is refused and stays in the form', async () => {
    const { url } = await createLinkFixture(UPI_SETTINGS);
    expect(await (await postForm(url, { ...REPORT, reference: '12345' })).text()).toMatch(
      /value="12345"[^]*has 12 digits/,
    );
  });

  test('a fourth pending report is refused', async () => {
    const { url } = await createLinkFixture(UPI_SETTINGS);
    const statuses = [];
    for (const digit of '1234')
      statuses.push((await postForm(url, { ...REPORT, reference: digit.repeat(12) })).status);
    expect(statuses).toEqual([200, 200, 200, 400]);
  });
});

describe('Razorpay', () => {
  test('the secrets are neither stored nor returned in clear', async () => {
    const { paymentLinks, workspaceId } = await createLinkFixture(RAZORPAY_SETTINGS);
    const stored = await getStoredCollection(server, paymentSettingsCollection).findOneOrThrow({
      workspaceId,
    });
    const decodedParts = stored.encryptedKeys
      .split('.')
      .map((part) => Buffer.from(part, 'base64url').toString());
    expect(
      JSON.stringify([stored, decodedParts, await paymentLinks.getSettings({ workspaceId })]),
    ).not.toContain('secret-of-sunrise');
  });

  test('a new key id needs its own secret', async () => {
    const { paymentLinks, workspaceId } = await createLinkFixture(RAZORPAY_SETTINGS);
    await expect(
      paymentLinks.saveSettings({ workspaceId, method: 'razorpay', keyId: 'rzp_live_another' }),
    ).rejects.toThrow('keySecret');
  });

  test('no link is made with keys that the gateway refuses', async () => {
    await expect(
      createLinkFixture({ ...RAZORPAY_SETTINGS, keySecret: 'mistyped-secret' }),
    ).rejects.toMatchObject({ status: 502 });
  });

  test('the page creates a new order only when the balance has changed', async () => {
    const { url, payFee } = await createLinkFixture(RAZORPAY_SETTINGS);
    const orderCount = razorpay.orders.length;
    await fetchPage(url);
    await payFee(1000);
    await fetchPage(url);
    expect(razorpay.orders.slice(orderCount)).toMatchObject([{ amount: 50_000 }]);
  });

  test('repeated, unordered webhooks on two servers and the return form record one payment', async () => {
    const fixture = await createLinkFixture(RAZORPAY_SETTINGS);
    const { payment, returnFields } = razorpay.payOrder(fixture.orderId);
    const webhooks = [
      buildRazorpayWebhook('order.paid', payment),
      buildRazorpayWebhook('payment.captured', payment),
      buildRazorpayWebhook('payment.failed', { ...payment, status: 'failed' }),
      buildRazorpayWebhook('payment.authorized', { ...payment, status: 'authorized' }),
    ];
    const statuses = await Promise.all([
      ...[server.url, peer.url].flatMap((url) =>
        webhooks.map((webhook) => postWebhook(fixture, webhook, url)),
      ),
      postForm(`${fixture.url}/return/razorpay`, returnFields).then((response) => response.status),
    ]);
    expect(new Set(statuses)).toEqual(new Set([200]));
    expect((await fixture.getStatement()).entries).toMatchObject([
      { amountInr: 1500, reference: payment.id, recordedByName: null },
    ]);
  });

  test('a webhook with another secret is refused', async () => {
    const fixture = await createLinkFixture(RAZORPAY_SETTINGS);
    const { payment } = razorpay.payOrder(fixture.orderId);
    expect(
      await postWebhook(fixture, buildRazorpayWebhook('payment.captured', payment, 'another-secret')),
    ).toBe(403);
    expect((await fixture.getStatement()).entries).toEqual([]);
  });

  test('pressing Pay without paying marks nothing as paid', async () => {
    const { url, orderId, getStatement } = await createLinkFixture(RAZORPAY_SETTINGS);
    expect(await (await postForm(`${url}/return/razorpay`, { orderId })).text()).toContain(
      'not confirmed yet',
    );
    expect((await getStatement()).entries).toEqual([]);
  });

  test('a webhook for an order of the same account but another app is ignored', async () => {
    const fixture = await createLinkFixture(RAZORPAY_SETTINGS);
    expect(
      await postWebhook(
        fixture,
        buildRazorpayWebhook('payment.captured', razorpay.payOrder('order_shop').payment),
      ),
    ).toBe(200);
    expect((await fixture.getStatement()).entries).toEqual([]);
  });

  test('a payment captured after the fee was paid in cash becomes credit', async () => {
    const fixture = await createLinkFixture(RAZORPAY_SETTINGS);
    await fixture.payFee(1500);
    await postWebhook(
      fixture,
      buildRazorpayWebhook('payment.captured', razorpay.payOrder(fixture.orderId).payment),
    );
    expect((await fixture.getStatement()).creditInr).toBe(1500);
  });

  test('a late webhook is recorded after the owner has switched to UPI', async () => {
    const fixture = await createLinkFixture(RAZORPAY_SETTINGS);
    await fixture.paymentLinks.saveSettings({ workspaceId: fixture.workspaceId, ...UPI_SETTINGS });
    await postWebhook(
      fixture,
      buildRazorpayWebhook('payment.captured', razorpay.payOrder(fixture.orderId).payment),
    );
    expect((await fixture.getStatement()).balanceInr).toBe(0);
  });
});
