import { userCollection } from '../../access';
import { getUnscopedCollection } from '../../access/crossWorkspace';
import { accountApi } from '../../http';
import { getAccount } from './getAccount';

export const accountRoutes = {
  get: accountApi.account.get.handler(({ context }) => getAccount(context)),

  update: accountApi.account.update.handler(async ({ context, input }) => {
    await getUnscopedCollection(context, userCollection).updateOne({ _id: context.userId }, { $set: input });
  }),
};
