import { expect, test } from 'vitest';
import { createTokenSigner } from './TokenSigner';

const NOW = new Date('2037-01-01T10:00:00Z');
const EXPIRES_AT = new Date('2037-01-01T11:00:00Z');

async function createVerifiedToken() {
  const signer = createTokenSigner(crypto.randomUUID());
  const token = await signer.signToken('session', { sub: 'asha' }, EXPIRES_AT);
  await signer.verifyToken('session', token, NOW);
  return { signer, token };
}

test('a verified token gives its claims again', async () => {
  const { signer, token } = await createVerifiedToken();
  expect(await signer.verifyToken('session', token, NOW)).toMatchObject({ sub: 'asha' });
});

test('a verified token still expires', async () => {
  const { signer, token } = await createVerifiedToken();
  expect(await signer.verifyToken('session', token, EXPIRES_AT)).toBeNull();
});

test('a verified token serves no other purpose', async () => {
  const { signer, token } = await createVerifiedToken();
  expect(await signer.verifyToken('upload', token, NOW)).toBeNull();
});

test('a verified token is refused under another secret key', async () => {
  const { token } = await createVerifiedToken();
  expect(await createTokenSigner(crypto.randomUUID()).verifyToken('session', token, NOW)).toBeNull();
});
