import type { ApiInputs } from '@tuition/core/contract';
import type { DoubtParams } from '@tuition/core/doubts';
import { getCollection } from '../../access';
import { createForbiddenError } from '../../errors';
import type { Person } from '../../feature';
import type { CallerScope, WorkspaceScope } from '../../scope';
import { runTransaction } from '../../writes';
import { detachFiles } from '../files';
import { loadDoubt } from './loadDoubt';
import { publishDoubtChange } from './publishDoubtChange';
import {
  doubtCollection,
  replyCollection,
  type DoubtDocument,
  type PostDocument,
  type ReplyDocument,
} from './store';

async function detachPhotos(
  scope: WorkspaceScope,
  posts: Pick<PostDocument, '_id' | 'files'>[],
): Promise<void> {
  for (const post of posts) {
    if (post.files.length > 0) await detachFiles(scope, post._id);
  }
}

async function eraseDoubt(scope: WorkspaceScope, doubt: DoubtDocument): Promise<void> {
  const replies = getCollection(scope, replyCollection);
  await detachPhotos(scope, [doubt, ...(await replies.find({ doubtId: doubt._id }, { fields: ['files'] }))]);
  await replies.deleteMany({ doubtId: doubt._id });
  await getCollection(scope, doubtCollection).deleteOne({ _id: doubt._id });
}

async function eraseReply(scope: WorkspaceScope, reply: ReplyDocument): Promise<void> {
  await detachPhotos(scope, [reply]);
  const deletedCount = await getCollection(scope, replyCollection).deleteOne({ _id: reply._id });
  await getCollection(scope, doubtCollection).updateOne(
    { _id: reply.doubtId },
    { $inc: { replyCount: -deletedCount } },
  );
}

export async function deleteDoubt(scope: CallerScope, params: DoubtParams): Promise<void> {
  const { doubt, role } = await loadDoubt(scope, params);
  if (role === 'classmate') throw createForbiddenError();
  await eraseDoubt(scope, doubt);
  publishDoubtChange(scope, doubt);
}

export async function deleteReply(
  scope: CallerScope,
  input: ApiInputs['doubts']['deleteReply'],
): Promise<void> {
  const { doubt, role } = await loadDoubt(scope, input);
  const reply = await getCollection(scope, replyCollection).findOneOrThrow({
    _id: input.replyId,
    doubtId: doubt._id,
  });
  if (role !== 'staff' && reply.studentId !== input.studentId) throw createForbiddenError();
  await eraseReply(scope, reply);
  publishDoubtChange(scope, doubt);
}

export async function erasePersonPosts(scope: WorkspaceScope, { userId, studentIds }: Person): Promise<void> {
  for (const doubt of await getCollection(scope, doubtCollection).find({ studentId: { $in: studentIds } }))
    await runTransaction(scope, (transactionScope) => eraseDoubt(transactionScope, doubt));
  for (const reply of await getCollection(scope, replyCollection).find({ userId }))
    await runTransaction(scope, (transactionScope) => eraseReply(transactionScope, reply));
}
