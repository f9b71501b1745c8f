import type { StudentFields } from '@tuition/core/enrolments';
import { maxBy } from 'es-toolkit';
import { splitWords, type StudentDocument } from '../students';
import type { TargetBatch } from './BatchIndex';

/** A row is compared with every namesake, so their number is limited. */
const MAX_NAMESAKES = 100;

/** A student of the roll, or one that the import adds. */
export interface RollPerson {
  fields: StudentFields;
  existing: StudentDocument | null;
  /** The running batches that the person has an enrolment in, whatever its status, or gets one in. */
  batches: Set<TargetBatch>;
  /** The number of the row that named the person with each batch, or with none. */
  rowNumbers: Map<TargetBatch | null, number>;
  hasNewDetails: boolean;
  /** The keys of rows that name the person and are not yet in `importKeys`. */
  newImportKeys: string[];
  /** The opening balance that the import adds. */
  balanceInr: number;
}

function buildNameKey(name: string): string {
  return splitWords(name).sort().join(' ');
}

function hasPhone(student: StudentFields, phone: string | null): boolean {
  return phone !== null && (student.phone === phone || student.guardianPhone === phone);
}

/** Compares two namesakes by the details that both have, in order of reliability. */
function compareDetails(first: StudentFields, second: StudentFields): 'same' | 'different' | 'unknown' {
  if (hasPhone(first, second.phone) || hasPhone(first, second.guardianPhone)) return 'same';
  if (first.email && first.email === second.email) return 'same';
  if (
    first.guardianName &&
    second.guardianName &&
    buildNameKey(first.guardianName) !== buildNameKey(second.guardianName)
  )
    return 'different';
  if (first.rollNumber && second.rollNumber)
    return first.rollNumber === second.rollNumber ? 'same' : 'different';
  if (first.guardianName && second.guardianName) return 'same';
  const isContradicted = (['phone', 'guardianPhone', 'email'] as const).some(
    (field) => first[field] && second[field],
  );
  return isContradicted ? 'different' : 'unknown';
}

/** Finds the person whom a row describes. Siblings share contacts, so the name must always match. */
export class RollIndex {
  private readonly peopleByNameKey = new Map<string, RollPerson[]>();
  private readonly peopleByImportKey = new Map<string, RollPerson>();

  addPerson(fields: StudentFields, existing: StudentDocument | null, batches: TargetBatch[]): RollPerson {
    const person = {
      fields: { ...fields },
      existing,
      batches: new Set(batches),
      rowNumbers: new Map(),
      hasNewDetails: false,
      newImportKeys: [],
      balanceInr: 0,
    };
    const nameKey = buildNameKey(fields.name);
    const namesakes = this.peopleByNameKey.get(nameKey) ?? [];
    namesakes.push(person);
    this.peopleByNameKey.set(nameKey, namesakes);
    for (const importKey of existing?.importKeys ?? []) this.peopleByImportKey.set(importKey, person);
    return person;
  }

  hasTooManyNamesakes(name: string): boolean {
    return (this.peopleByNameKey.get(buildNameKey(name))?.length ?? 0) >= MAX_NAMESAKES;
  }

  findPersonByImportKey(importKey: string): RollPerson | undefined {
    return this.peopleByImportKey.get(importKey);
  }

  /** Among the namesakes that no detail rules out, prefers one who shares a detail, and then one in `batch`. */
  findPerson(fields: StudentFields, batch: TargetBatch | null): RollPerson | undefined {
    const namesakes = this.peopleByNameKey.get(buildNameKey(fields.name)) ?? [];
    const candidates = namesakes.filter((person) => compareDetails(person.fields, fields) !== 'different');
    return maxBy(candidates, (person) => {
      const detailScore = compareDetails(person.fields, fields) === 'same' ? 2 : 0;
      return detailScore + (batch && person.batches.has(batch) ? 1 : 0);
    });
  }

  /** The people whom at least one row names. */
  listNamedPeople(): RollPerson[] {
    return [...this.peopleByNameKey.values()].flat().filter((person) => person.rowNumbers.size > 0);
  }
}
