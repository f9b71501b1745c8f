import { defineTenantCollection, type TenantDocument } from '../../db';

interface ParentLinkDocument extends TenantDocument {
  studentId: string;
}

export const parentLinkCollection = defineTenantCollection<ParentLinkDocument>('parentLinks', {
  indexes: [{ key: { studentId: 1 }, unique: true }],
});

/** One answer of a guardian. It is never edited, and the newest is copied to the Student. */
interface ConsentDocument extends TenantDocument {
  studentId: string;
  isGiven: boolean;
  /** As the guardian typed it. A guardian has no login to refer to. */
  guardianName: string;
  at: Date;
}

export const consentCollection = defineTenantCollection<ConsentDocument>('consents', {
  indexes: [{ key: { studentId: 1, at: -1 } }],
});
