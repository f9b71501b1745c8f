import type { DomainEvents, WorkspaceScope } from './scope';

/** Runs the listeners one at a time, because a transaction allows no parallel operations. */
export async function emitEvent<Name extends keyof DomainEvents>(
  scope: WorkspaceScope,
  name: Name,
  event: DomainEvents[Name],
): Promise<void> {
  for (const listeners of scope.runtime.listeners) await listeners[name]?.(scope, event);
}
