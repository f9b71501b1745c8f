import { hasPermission } from '@tuition/core/access';
import { createContext, useContext, useMemo } from 'react';
import { MembershipContext } from '../session';
import type { AppFeature, ExtensionLists, Extensions } from './AppFeature';

export const FeaturesContext = createContext<AppFeature[]>([]);

export function listExtensions<Kind extends keyof Extensions>(
  features: ExtensionLists[],
  kind: Kind,
): Extensions[Kind][] {
  return features
    .flatMap((feature): Extensions[Kind][] => feature[kind] ?? [])
    .sort((first, second) => first.order - second.order);
}

/** The extensions of one kind that the current role may see, in order. */
export function useExtensions<Kind extends keyof Extensions>(kind: Kind): Extensions[Kind][] {
  const features = useContext(FeaturesContext);
  const role = useContext(MembershipContext)?.role;
  return useMemo(
    () =>
      listExtensions(features, kind).filter(
        ({ permission }) => !permission || (role && hasPermission(role, permission)),
      ),
    [features, kind, role],
  );
}
