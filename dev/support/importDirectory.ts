import { readdir } from 'node:fs/promises';

/** Imports the modules of a directory in order of name: all of them, or only `moduleNames` when it has any. */
export async function importDirectory<Module>(
  directoryUrl: URL,
  moduleNames: string[] = [],
): Promise<Module[]> {
  const fileNames =
    moduleNames.length > 0 ? moduleNames.map((name) => `${name}.ts`) : await readdir(directoryUrl);
  const sourceNames = fileNames.filter((name) => name.endsWith('.ts')).toSorted();
  return Promise.all(sourceNames.map((name) => import(new URL(name, directoryUrl).href) as Promise<Module>));
}
