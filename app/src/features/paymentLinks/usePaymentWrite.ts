import {
  useApiWrite,
  useIsOnline,
  UserFacingError,
  type RouteInput,
  type RouteName,
  type RouteOutput,
} from '../../api';

/** As `useApiWrite`. Money is never queued, so offline it fails at once and says why. */
export function usePaymentWrite<Name extends RouteName>(name: Name) {
  const callWrite = useApiWrite(name);
  const isOnline = useIsOnline();
  return (input: RouteInput<Name>): Promise<RouteOutput<Name>> =>
    isOnline ? callWrite(input) : Promise.reject(new UserFacingError({ key: 'fees.needsConnection' }));
}
