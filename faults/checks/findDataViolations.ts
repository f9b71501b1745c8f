import { union } from 'es-toolkit';
import type { RunningServer } from '../../dev/support/users';
import { refreshProgressJob } from '../../server/src/features/analytics/refreshProgress';
import { runJob } from '../../server/src/jobs/job';
import type { Journal } from '../workload/Journal';
import { listStoredFacts } from './listStoredFacts';
import { readStoredData } from './readStoredData';
import { listStoredTotals, recountTotals, type Term } from './recountTotals';

function sumTerms(terms: Iterable<Term>): Map<string, number> {
  const sums = new Map<string, number>();
  for (const [name, amount] of terms) sums.set(name, (sums.get(name) ?? 0) + amount);
  return sums;
}

function listDifferences(storedTerms: Iterable<Term>, expectedTerms: Iterable<Term>) {
  const storedSums = sumTerms(storedTerms);
  const expectedSums = sumTerms(expectedTerms);
  return union([...expectedSums.keys()], [...storedSums.keys()])
    .map((name) => ({ name, stored: storedSums.get(name) ?? 0, expected: expectedSums.get(name) ?? 0 }))
    .filter(({ stored, expected }) => stored !== expected);
}

function countFacts(facts: string[]): Term[] {
  return facts.map((fact) => [fact, 1]);
}

/**
 * Compares the stored data with `journal`, and each total with a recount. Every write was repeated until it
 * was acknowledged, so a stored fact that the journal lacks is a second effect of some write.
 */
export async function findDataViolations(server: RunningServer, journal: Journal): Promise<string[]> {
  // This refreshes only the batches that a write has expired, as a request for analytics does.
  await runJob(server.runtime, refreshProgressJob);
  const data = await readStoredData(server);
  const storedFacts = await listStoredFacts(data, server.runtime.services.fileStore);
  return [
    ...listDifferences(countFacts(storedFacts), countFacts(journal.facts)).map(
      ({ name, stored, expected }) => `${stored < expected ? 'Lost' : 'Doubled'}: ${name}`,
    ),
    ...listDifferences(listStoredTotals(data), recountTotals(data)).map(
      ({ name, stored, expected }) => `Wrong total: ${name} is ${stored}, and a recount gives ${expected}`,
    ),
  ];
}
