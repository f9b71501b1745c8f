/** Builds a link that opens WhatsApp with `text` typed. With no `phone` (E.164), the sender picks the chat. */
export function buildWhatsAppUrl(phone: string | null, text: string): string {
  return `https://wa.me/${(phone ?? '').replace(/\D/g, '')}?text=${encodeURIComponent(text)}`;
}
