/** It exceeds the time that the server may take to convert a picture after its last byte. */
export const STALL_TIMEOUT_MS = 60_000;

export interface TransferControl {
  /** Aborted when the transfer has stalled. The transfer must then reject. */
  signal: AbortSignal;
  reportActivity: () => void;
}

/** Runs a transfer that may take any time while bytes move, and aborts it when none have for `STALL_TIMEOUT_MS`. */
export async function runWithStallTimeout<Result>(
  transfer: (control: TransferControl) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function reportActivity(): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  }
  reportActivity();
  try {
    return await transfer({ signal: controller.signal, reportActivity });
  } finally {
    clearTimeout(timer);
  }
}
