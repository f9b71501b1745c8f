/**
 * Moves `Date` by `offsetMs` in the calling realm. Unlike a fake clock, it leaves timers and frames real.
 * Playwright serialises it into pages, so it must not refer to anything outside itself.
 */
export function shiftDate(offsetMs: number): void {
  const SystemDate = Date;
  const getShiftedTime = () => SystemDate.now() + offsetMs;
  globalThis.Date = new Proxy(SystemDate, {
    construct: (target, parameters, newTarget) =>
      Reflect.construct(target, parameters.length > 0 ? parameters : [getShiftedTime()], newTarget) as Date,
    get: (target, name) => (name === 'now' ? getShiftedTime : (Reflect.get(target, name) as unknown)),
  });
}
