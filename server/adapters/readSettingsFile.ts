import { readFileSync } from 'node:fs';
import { SetupError } from '../src/settings';

/** Reads the file that the environment variable `variableName` names. */
export function readSettingsFile(variableName: string, filePath: string): Buffer {
  try {
    return readFileSync(filePath);
  } catch (error) {
    throw new SetupError(
      `${variableName}: cannot read "${filePath}" (${(error as NodeJS.ErrnoException).code}).`,
    );
  }
}
