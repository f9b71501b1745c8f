import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createAppProgram, findUnwrappedText } from './findUnwrappedText';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'tuition-lint-'));

beforeAll(() => {
  mkdirSync(path.join(projectDirectory, 'app/src'), { recursive: true });
  copyFileSync('.oxlintrc.json', path.join(projectDirectory, '.oxlintrc.json'));
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');
});
afterAll(() => rmSync(projectDirectory, { recursive: true }));

function writeAppFile(name, source) {
  const filePath = path.join(projectDirectory, 'app/src', name);
  writeFileSync(filePath, source);
  return filePath;
}

describe('text outside <Text>', () => {
  const declarations =
    "declare const title: string, count: number, note: string | null, isOpen: boolean, children: import('react').ReactNode;";
  const cases = [
    ['<View>Hello</View>', true],
    ['<View><Icon /> <Icon /></View>', true],
    ['<View>{title}</View>', true],
    ['<View>{title && <Icon />}</View>', true],
    ['<View>{note && <Icon />}</View>', true],
    ['<View>{count && <Icon />}</View>', true],
    ['<View>{isOpen && count && children}</View>', true],
    ['<View>{isOpen ? title : <Icon />}</View>', true],
    ['<>{title}</>', true],
    ['<Text>Hello {title}</Text>', false],
    ['<Text><>{count}</></Text>', false],
    ['<View>{count > 0 && <Icon />}</View>', false],
    ['<View>{title ? <Icon /> : null}</View>', false],
    ['<View>{children}</View>', false],
  ];
  let reportedLines;

  beforeAll(() => {
    const lines = [declarations, ...cases.map(([jsx]) => jsx)];
    const filePath = writeAppFile('cases.tsx', lines.join(';\n'));
    const program = createAppProgram([filePath]);
    const lineNumbers = findUnwrappedText(program.getTypeChecker(), program.getSourceFile(filePath));
    reportedLines = lineNumbers.map((lineNumber) => lines[lineNumber - 1]);
  });

  test.each(cases)('%s is reported: %s', (jsx, expected) => {
    expect(reportedLines.includes(jsx)).toBe(expected);
  });
});

test.each([
  'window.innerWidth',
  'document.title',
  'localStorage.length',
  'crypto.randomUUID()',
  '[2, 1].toSorted()',
  "new Intl.RelativeTimeFormat('hi')",
])('lint refuses %s in app/src', (expression) => {
  const filePath = writeAppFile('expression.ts', `export const value = ${expression};\n`);
  const { stdout } = spawnSync(process.execPath, ['node_modules/oxlint/bin/oxlint', filePath], {
    cwd: projectDirectory,
    encoding: 'utf8',
  });
  expect(stdout).toMatch(/no-restricted-(globals|properties)/);
});
