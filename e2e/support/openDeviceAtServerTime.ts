/** Opens `path` on a new device whose clock starts at the server's time. */
export async function openDeviceAtServerTime({ server, openDevice }, user, path = '/', options = {}) {
  const page = await openDevice(user, 'about:blank', options);
  await page.clock.install({ time: server.clock.now() });
  await page.goto(path);
  return page;
}
