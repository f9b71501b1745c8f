import { callerApi, staffApi, studentApi } from '../../http';
import { deleteDoubt, deleteReply } from './deletePosts';
import { getThread, listInbox, listStudentDoubts } from './readDoubts';
import { askDoubt, replyToDoubt, setDoubtResolved } from './writePosts';

export const doubtsRoutes = {
  listInbox: staffApi.doubts.listInbox.handler(({ context, input }) => listInbox(context, input)),
  listForStudent: studentApi.doubts.listForStudent.handler(({ context, input }) =>
    listStudentDoubts(context, input),
  ),
  ask: studentApi.doubts.ask.handler(async ({ context, input }) => ({ id: await askDoubt(context, input) })),
  getThread: callerApi.doubts.getThread.handler(({ context, input }) => getThread(context, input)),
  reply: callerApi.doubts.reply.handler(async ({ context, input }) => ({
    id: await replyToDoubt(context, input),
  })),
  setResolved: callerApi.doubts.setResolved.handler(({ context, input }) => setDoubtResolved(context, input)),
  delete: callerApi.doubts.delete.handler(({ context, input }) => deleteDoubt(context, input)),
  deleteReply: callerApi.doubts.deleteReply.handler(({ context, input }) => deleteReply(context, input)),
};
