import { formatBatchTitle } from '@tuition/core/batches';
import type { ImportRequest } from '@tuition/core/imports';
import { createError } from '../../errors';
import { getRateCounter, staffApi, type RateLimit } from '../../http';
import type { StaffScope } from '../../scope';
import { runSerialTransaction } from '../../writes';
import { applyImport } from './applyImport';
import { listBlockers } from './listBlockers';
import { planImport } from './planImport';
import { readTable, type Table } from './readTable';

const SAMPLE_ROW_COUNT = 10;
const READ_LIMIT: RateLimit = { name: 'imports', maxAttempts: 120, windowSeconds: 600 };

async function readRequestTable(scope: StaffScope, request: ImportRequest): Promise<Table> {
  await getRateCounter(scope, READ_LIMIT, scope.userId).consumeAttempt();
  return readTable(request);
}

export const importsRoutes = {
  preview: staffApi.imports.preview.handler(async ({ context, input }) => {
    const table = await readRequestTable(context, input);
    const plan = await planImport(context, table, input.batchId);
    return {
      ...table,
      summary: plan.summary,
      problems: plan.problems,
      blockers: await listBlockers(context, plan),
      batches: plan.batches.map(({ target, feeMonthlyInr, additions }) => ({
        title: formatBatchTitle(target.fields),
        isNew: !target.existing,
        feeMonthlyInr,
        studentCount: additions.length,
      })),
      sampleRows: plan.additions.slice(0, SAMPLE_ROW_COUNT).map(({ row, batch }) => ({
        ...row,
        ...row.student,
        batchTitle: batch && formatBatchTitle(batch.fields),
      })),
    };
  }),

  commit: staffApi.imports.commit.handler(async ({ context, input }) => {
    const table = await readRequestTable(context, input);
    return runSerialTransaction(context, async (scope) => {
      const plan = await planImport(scope, table, input.batchId);
      const [blocker] = await listBlockers(scope, plan);
      if (blocker)
        throw createError(
          blocker.isPlanLimit ? 'PLAN_LIMIT' : 'CONFLICT',
          blocker.message.key,
          blocker.message.params,
        );
      await applyImport(scope, plan);
      return plan.summary;
    });
  }),
};
