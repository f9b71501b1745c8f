import * as z from 'zod';
import { defineRoute, emailSchema, emptyResponseSchema, toValidationMessage } from '../common';

export const requestCodeSchema = z.object({ email: emailSchema });

export const verifyCodeSchema = requestCodeSchema.extend({
  code: z
    .string()
    .overwrite((code) => code.replace(/\s/g, ''))
    .regex(/^\d{6}$/, toValidationMessage('auth.codeFormat')),
});

export const sessionSchema = z.object({ token: z.string(), userId: z.string() });
export type Session = z.infer<typeof sessionSchema>;

export const authContract = {
  requestCode: defineRoute('POST', '/auth/code', { access: 'public', write: 'external' })
    .input(requestCodeSchema)
    .output(emptyResponseSchema),
  verifyCode: defineRoute('POST', '/auth/session', { access: 'public', write: 'idempotent' })
    .input(verifyCodeSchema)
    .output(sessionSchema),
  signOut: defineRoute('DELETE', '/auth/session', { access: 'anySession' }).output(emptyResponseSchema),
};
