import * as z from 'zod';
import type { SupportDesk } from '../src/ports/SupportDesk';
import { parseEnvironment, type Environment } from '../src/settings';

const settingsSchema = z.object({ SUPPORT_EMAIL: z.email(), SUPPORT_PHONE: z.e164().optional() });

export function createSupportDesk(environment: Environment): SupportDesk | undefined {
  if (!environment.SUPPORT_EMAIL && !environment.SUPPORT_PHONE) return undefined;
  const settings = parseEnvironment(settingsSchema, environment);
  return { email: settings.SUPPORT_EMAIL, phone: settings.SUPPORT_PHONE ?? null };
}
