import ts from 'typescript';
import { createAppProgram, findUnwrappedText } from './findUnwrappedText';

const fileNames = ['app/src', 'app/native'].flatMap((directory) =>
  ts.sys.readDirectory(ts.sys.resolvePath(directory), ['.tsx']),
);
const program = createAppProgram(fileNames);

for (const fileName of fileNames) {
  const sourceFile = program.getSourceFile(fileName);
  if (!sourceFile) throw new Error(`TypeScript did not load ${fileName}`);
  for (const lineNumber of findUnwrappedText(program.getTypeChecker(), sourceFile)) {
    console.error(`${fileName}:${lineNumber}: a string or a number can be rendered outside <Text>`);
    process.exitCode = 1;
  }
}
