import { createHash } from 'node:crypto';

type Detail = string | number | null | undefined;
type FactKind =
  | 'join'
  | 'approval'
  | 'approvalNotification'
  | 'payment'
  | 'uploadReservation'
  | 'upload'
  | 'submission'
  | 'attachment'
  | 'evaluation'
  | 'testStart'
  | 'testAnswer'
  | 'testSubmission';

/** A fact is one line of text, so that the expected and the stored facts compare as multisets. */
export function formatFact(kind: FactKind, ...details: Detail[]): string {
  return [kind, ...details].join(' ');
}

export function hashBytes(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** The facts that the servers' responses have promised. */
export class Journal {
  readonly facts: string[] = [];
  readonly writeCountsByKind: Partial<Record<FactKind, number>> = {};
  writeCount = 0;

  recordWrite(kind: FactKind, ...details: Detail[]): void {
    this.writeCount += 1;
    this.writeCountsByKind[kind] = (this.writeCountsByKind[kind] ?? 0) + 1;
    this.recordEffect(kind, ...details);
  }

  /** Records a further result of a write that is already counted. */
  recordEffect(kind: FactKind, ...details: Detail[]): void {
    this.facts.push(formatFact(kind, ...details));
  }
}
