import { sessionCollection } from '../../access';
import { getUnscopedCollection } from '../../access/crossWorkspace';
import { accountApi, publicApi } from '../../http';
import { resetSubscriptions } from '../../realtime';
import { redeemSignInCode } from './redeemSignInCode';
import { sendSignInCode } from './sendSignInCode';

export const authRoutes = {
  requestCode: publicApi.auth.requestCode.handler(({ context, input }) =>
    sendSignInCode(context, input.email, context.request.ipAddress),
  ),

  verifyCode: publicApi.auth.verifyCode.handler(({ context, input }) =>
    redeemSignInCode(context, input, context.request.idempotencyKey),
  ),

  signOut: accountApi.auth.signOut.handler(async ({ context }) => {
    await getUnscopedCollection(context, sessionCollection).deleteOne({ _id: context.sessionId });
    resetSubscriptions(context, [`session:${context.sessionId}`]);
  }),
};
