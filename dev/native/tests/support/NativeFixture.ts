import type { Session } from '@tuition/core/auth';
import type { StudentBatchParams } from '@tuition/core/common';

/** The records that `dev/scripts/testNative.ts` creates on the server for one platform's run. */
export interface NativeFixture {
  serverUrl: string;
  /** How far the server's clock is ahead of the system's. */
  clockOffsetMs: number;
  visits: { name: string; path: string; session: Session }[];
  /** A batch outside the demo institute, with one assignment. */
  classroom: {
    owner: Session;
    student: Session;
    /** A login that is in no batch. */
    newcomer: Session;
    joinCode: string;
    params: StudentBatchParams & { contentId: string };
    photoBase64: string;
  };
}
