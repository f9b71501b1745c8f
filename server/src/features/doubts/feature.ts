import { getCollection } from '../../access';
import type { ServerFeature } from '../../feature';
import { erasePersonPosts } from './deletePosts';
import { buildDoubtsSheet } from './exportSheet';
import { doubtCollection, replyCollection } from './store';

const EXPORTED_FIELDS = ['text', 'files', 'createdAt'] as const;

export const doubtsFeature: ServerFeature = {
  collections: [doubtCollection, replyCollection],
  listExportSheets: (scope) => [buildDoubtsSheet(scope)],
  erasePerson: erasePersonPosts,
  async exportPerson(scope, { userId, studentIds }) {
    const [doubts, doubtReplies] = await Promise.all([
      getCollection(scope, doubtCollection).find(
        { studentId: { $in: studentIds } },
        { fields: EXPORTED_FIELDS },
      ),
      getCollection(scope, replyCollection).find({ userId }, { fields: EXPORTED_FIELDS }),
    ]);
    return { doubts, doubtReplies };
  },
};
