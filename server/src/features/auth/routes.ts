import { sessionCollection } from '../../access';
import { getUnscopedCollection } from '../../access/crossWorkspace';
import { accountApi, publicApi } from '../../http';
import { resetSubscriptions } from '../../realtime';
import { signInWithGoogle } from './googleSignIn';
import { redeemSignInCode } from './redeemSignInCode';
import { revokeAllSessions } from './revokeCredentials';
import { sendSignInCode } from './sendSignInCode';

export const authRoutes = {
  getOptions: publicApi.auth.getOptions.handler(({ context }) => ({
    googleClientIds: context.runtime.services.googleIdentity?.clientIds ?? null,
  })),

  requestCode: publicApi.auth.requestCode.handler(({ context, input }) =>
    sendSignInCode(context, input.email, context.request.ipAddress),
  ),

  verifyCode: publicApi.auth.verifyCode.handler(({ context, input }) =>
    redeemSignInCode(context, input, context.request.idempotencyKey),
  ),

  signInWithGoogle: publicApi.auth.signInWithGoogle.handler(({ context, input }) =>
    signInWithGoogle(context, input.idToken),
  ),

  signOutEverywhere: accountApi.auth.signOutEverywhere.handler(({ context }) =>
    revokeAllSessions(context, context.userId),
  ),

  signOut: accountApi.auth.signOut.handler(async ({ context }) => {
    await getUnscopedCollection(context, sessionCollection).deleteOne({ _id: context.sessionId });
    resetSubscriptions(context, [`session:${context.sessionId}`]);
  }),
};
