import { expect, test } from 'vitest';
import { buildWhatsAppUrl } from './whatsApp';

test.each([
  ['+919876543210', 'A & B', 'https://wa.me/919876543210?text=A%20%26%20B'],
  [null, '₹5', 'https://wa.me/?text=%E2%82%B95'],
])('buildWhatsAppUrl(%s, %s)', (phone, text, expected) => {
  expect(buildWhatsAppUrl(phone, text)).toBe(expected);
});
