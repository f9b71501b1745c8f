export const JOIN_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const JOIN_CODE_LENGTH = 8;

/**
 * Extracts the code from typed text, an invite link or a whole pasted invite message.
 * Returns null when the text does not have the shape of a code.
 */
export function parseJoinCode(text: string): string | null {
  const candidate = /\/join\/([a-z0-9-]+)/i.exec(text)?.[1] ?? text;
  const code = candidate.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
  return /^[A-Z0-9]{8}$/.test(code) ? code : null;
}

export function buildInviteUrl(publicUrl: string, joinCode: string): string {
  return `${publicUrl}/join/${joinCode}`;
}
