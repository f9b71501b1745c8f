import { normalizeName } from './normalizeName';

function listWords(name: string): string[] {
  return name.split(/[\s.]+/).filter((word) => word.length > 1);
}

/** Returns the first word of `name` that is not an initial and is in none of `otherNames`, or else all of `name`. */
export function getShortName(name: string, otherNames: string[]): string {
  const otherWords = otherNames.flatMap(listWords).map(normalizeName);
  return listWords(name).find((word) => !otherWords.includes(normalizeName(word))) ?? name;
}
