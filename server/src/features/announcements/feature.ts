import { getCollection } from '../../access';
import type { ServerFeature } from '../../feature';
import { buildAnnouncementsSheet } from './exportSheet';
import { eraseAnnouncements } from './staffAnnouncements';
import { announcementCollection, receiptCollection } from './store';

export const announcementsFeature: ServerFeature = {
  collections: [announcementCollection, receiptCollection],
  listExportSheets: (scope) => [buildAnnouncementsSheet(scope)],

  async exportPerson(scope, { userId, studentIds }) {
    const [sentAnnouncements, announcementReceipts] = await Promise.all([
      getCollection(scope, announcementCollection).find(
        { authorId: userId },
        { fields: ['title', 'body', 'sentAt'] },
      ),
      getCollection(scope, receiptCollection).find(
        { studentId: { $in: studentIds } },
        { fields: ['announcementId', 'readAt'] },
      ),
    ]);
    return { sentAnnouncements, announcementReceipts };
  },

  async erasePerson(scope, { userId, studentIds }) {
    const authored = await getCollection(scope, announcementCollection).find(
      { authorId: userId },
      { fields: ['_id'] },
    );
    await eraseAnnouncements(
      scope,
      authored.map(({ _id }) => _id),
    );
    await getCollection(scope, receiptCollection).deleteMany({ studentId: { $in: studentIds } });
  },
};
