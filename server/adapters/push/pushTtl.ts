/** How long a push service keeps a message for a device that is offline. */
export const PUSH_TTL_SECONDS = 86_400;
