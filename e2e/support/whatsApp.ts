/** Runs `pressLink` and returns the WhatsApp message that it opens. The request never leaves the browser. */
export async function captureWhatsAppMessage(page, pressLink) {
  const context = page.context();
  await context.route('https://wa.me/**', (route) => route.fulfill({ body: '' }));
  const [request] = await Promise.all([
    context.waitForEvent('request', (candidate) => candidate.url().startsWith('https://wa.me/')),
    pressLink(),
  ]);
  await page.bringToFront();
  const url = new URL(request.url());
  return { phone: url.pathname.slice(1), text: url.searchParams.get('text') };
}
