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

const googleIdTokenSchema = z.string().min(1).max(8_192);

const googleClientIdsSchema = z.object({ web: z.string(), ios: z.string().nullable() });
export type GoogleClientIds = z.infer<typeof googleClientIdsSchema>;

export const authContract = {
  /** `googleClientIds` is null when Google sign-in is switched off. */
  getOptions: defineRoute('GET', '/auth/options', { access: 'public' }).output(
    z.object({ googleClientIds: googleClientIdsSchema.nullable() }),
  ),
  requestCode: defineRoute('POST', '/auth/code', { access: 'public', write: 'external' })
    .input(requestCodeSchema)
    .output(emptyResponseSchema),
  verifyCode: defineRoute('POST', '/auth/session', { access: 'public', write: 'idempotent' })
    .input(verifyCodeSchema.extend({ googleIdToken: googleIdTokenSchema.optional() }))
    .output(sessionSchema),
  /** With a null `session`, ask for a code for `email` and pass the token to `verifyCode`, which links it. */
  signInWithGoogle: defineRoute('POST', '/auth/google', { access: 'public', write: 'idempotent' })
    .input(z.object({ idToken: googleIdTokenSchema }))
    .output(z.object({ email: z.string(), session: sessionSchema.nullable() })),
  signOutEverywhere: defineRoute('DELETE', '/auth/sessions', { access: 'account' }).output(
    emptyResponseSchema,
  ),
  signOut: defineRoute('DELETE', '/auth/session', { access: 'anySession' }).output(emptyResponseSchema),
};
