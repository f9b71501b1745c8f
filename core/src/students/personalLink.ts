export const PERSONAL_LINK_LIFETIME_DAYS = 7;

export function buildPersonalLinkUrl(publicUrl: string, token: string): string {
  return `${publicUrl}/connect/${token}`;
}

/** Extracts the token from a personal link, or from a message that has one. Returns null for any other text. */
export function parsePersonalLinkToken(text: string): string | null {
  return /\/connect\/([\w-]{1,64})/.exec(text)?.[1] ?? null;
}
