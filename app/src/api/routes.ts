import type { InferContractRouterInputs } from '@orpc/contract';
import { listRoutes, type RouteDescription } from '@tuition/core/common';
import { contract, type ApiOutputs, type Contract } from '@tuition/core/contract';

type Lookup<Tree, Name> = Name extends `${infer Resource extends keyof Tree & string}.${infer Action}`
  ? Tree[Resource][Action & keyof Tree[Resource]]
  : never;

/** An endpoint's dotted name in the contract, such as `batches.create`. */
export type RouteName = {
  [Resource in keyof Contract]: `${Resource}.${keyof Contract[Resource] & string}`;
}[keyof Contract];
export type RouteInput<Name extends RouteName> = Lookup<InferContractRouterInputs<Contract>, Name>;
export type RouteOutput<Name extends RouteName> = Lookup<ApiOutputs, Name>;

const routesByName = Object.fromEntries(listRoutes(contract).map((route) => [route.name, route])) as Record<
  RouteName,
  RouteDescription
>;

export function getRoute(name: RouteName): RouteDescription {
  return routesByName[name];
}

/** Builds the path and query string of a GET endpoint whose input has only scalar fields. */
export function buildRoutePath<Name extends RouteName>(name: Name, input: RouteInput<Name>): string {
  let { path } = getRoute(name);
  const queryParts: string[] = [];
  for (const [field, value] of Object.entries((input ?? {}) as Record<string, string | number | undefined>)) {
    if (value === undefined) continue;
    if (path.includes(`{${field}}`)) path = path.replace(`{${field}}`, encodeURIComponent(value));
    else queryParts.push(`${field}=${encodeURIComponent(value)}`);
  }
  return queryParts.length > 0 ? `/api${path}?${queryParts.join('&')}` : `/api${path}`;
}
