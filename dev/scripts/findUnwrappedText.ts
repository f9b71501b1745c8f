import ts from 'typescript';

const TEXT_COMPONENT_PATTERN = /(Text|TSpan)$/;
const TEXT_TYPE_FLAGS = ts.TypeFlags.StringLike | ts.TypeFlags.NumberLike;

function canBeText(checker: ts.TypeChecker, type: ts.Type): boolean {
  if (type.isUnion()) {
    // A `ReactNode` passes on children, which are checked where they are written.
    const isReactNode = type.types.some((member) => member.getSymbol()?.name === 'ReactPortal');
    return !isReactNode && type.types.some((member) => canBeText(checker, member));
  }
  const elementType = checker.isArrayType(type) ? type.getNumberIndexType() : undefined;
  return elementType ? canBeText(checker, elementType) : (type.flags & TEXT_TYPE_FLAGS) !== 0;
}

function canRenderText(checker: ts.TypeChecker, node: ts.Node): boolean {
  if (ts.isJsxText(node)) return !node.containsOnlyTriviaWhiteSpaces;
  if (ts.isJsxElement(node) || ts.isJsxSelfClosingElement(node) || ts.isJsxFragment(node)) return false;
  if (ts.isJsxExpression(node) || ts.isParenthesizedExpression(node))
    return node.expression !== undefined && canRenderText(checker, node.expression);
  if (ts.isConditionalExpression(node))
    return canRenderText(checker, node.whenTrue) || canRenderText(checker, node.whenFalse);
  // `'' && <View />` renders '', and `0 && <View />` renders 0.
  if (ts.isBinaryExpression(node) && node.operatorToken.kind === ts.SyntaxKind.AmpersandAmpersandToken)
    return canBeFalsyText(checker.getTypeAtLocation(node.left)) || canRenderText(checker, node.right);
  return canBeText(checker, checker.getTypeAtLocation(node));
}

function canBeFalsyText(type: ts.Type): boolean {
  if (type.isUnion()) return type.types.some(canBeFalsyText);
  return type.isLiteral() ? !type.value : (type.flags & TEXT_TYPE_FLAGS) !== 0;
}

function isInsideText(node: ts.Node): boolean {
  const element = ts.findAncestor(node, ts.isJsxElement);
  return element !== undefined && TEXT_COMPONENT_PATTERN.test(element.openingElement.tagName.getText());
}

/** Returns the line of each JSX child outside `<Text>` that can be a string or a number, which a phone cannot render. */
export function findUnwrappedText(checker: ts.TypeChecker, sourceFile: ts.SourceFile): number[] {
  const lineNumbers: number[] = [];
  function visitNode(node: ts.Node): void {
    if ((ts.isJsxElement(node) || ts.isJsxFragment(node)) && !isInsideText(node)) {
      for (const child of node.children.filter((candidate) => canRenderText(checker, candidate)))
        lineNumbers.push(sourceFile.getLineAndCharacterOfPosition(child.getStart()).line + 1);
    }
    ts.forEachChild(node, visitNode);
  }
  visitNode(sourceFile);
  return lineNumbers;
}

/** Compiles `fileNames` with the app's compiler options. */
export function createAppProgram(fileNames: string[]): ts.Program {
  const { config } = ts.readConfigFile('app/tsconfig.json', (path) => ts.sys.readFile(path));
  const { options } = ts.parseJsonConfigFileContent(config, ts.sys, ts.sys.resolvePath('app'));
  return ts.createProgram(fileNames, options);
}
