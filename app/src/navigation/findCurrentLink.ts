import { STAFF_PATH, STUDY_PATH } from './screens';

interface RoutePath {
  name: string;
  path: string;
}

/** Returns the first segment of `path` after its workspace or student prefix. */
function getSectionSegment(path: string): string | undefined {
  return path.replace(`${STAFF_PATH}/`, '').replace(`${STUDY_PATH}/`, '').split('/')[0];
}

/**
 * Returns the entry of `linkNames` whose section holds the current screen. `openRouteNames` is the stack, top first.
 * A screen belongs to the link with the same first path segment. Without one, it inherits from the screen below it.
 */
export function findCurrentLink(
  linkNames: string[],
  openRouteNames: string[],
  routes: RoutePath[],
): string | undefined {
  const segmentsByName = new Map(routes.map(({ name, path }) => [name, getSectionSegment(path)]));
  const linkNamesBySegment = new Map(linkNames.map((name) => [segmentsByName.get(name), name]));
  return openRouteNames.map((name) => linkNamesBySegment.get(segmentsByName.get(name))).find(Boolean);
}
