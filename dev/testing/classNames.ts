import {readdirSync, readFileSync} from 'node:fs';
import ts from 'typescript';

function findDescendants(node, predicate, matches = []) {
  node.forEachChild(child => {
    if (predicate(child)) {
      matches.push(child);
    }
    findDescendants(child, predicate, matches);
  });
  return matches;
}

/** A prop, variable, property or default value with a name such as `className` or `TINT_CLASSES`. */
function isClassDeclaration(node) {
  return node.initializer !== undefined && /class(es|name)?$/i.test(node.name?.text ?? '');
}

/** Excludes object keys, call arguments and the operands of conditions. */
function isClassLiteral(node) {
  const isText = ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node);
  const isOperand = ts.isBinaryExpression(node.parent) || ts.isCallExpression(node.parent);
  return isText && !isOperand && node.parent.name !== node;
}

/** Every NativeWind class that the app's source uses. */
export function listClassNames(): string[] {
  const classNames = readdirSync('src', {recursive: true, encoding: 'utf8'})
    .filter(filePath => /(?<!\.test)\.tsx?$/.test(filePath))
    .map(filePath => {
      const sourceText = readFileSync(`src/${filePath}`, 'utf8');
      return ts.createSourceFile(filePath, sourceText, ts.ScriptTarget.Latest, true);
    })
    .flatMap(sourceFile => findDescendants(sourceFile, isClassDeclaration))
    .flatMap(declaration => findDescendants(declaration, isClassLiteral))
    .flatMap(literal => literal.text.match(/\S+/g) ?? []);
  return [...new Set(classNames)].sort();
}
