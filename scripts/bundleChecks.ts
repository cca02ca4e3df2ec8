const MAX_BYTECODE_BYTES = 8_000_000;
const DEVELOPMENT_MODULE_PATTERN = /^(dev|e2e)\/|(^|\/)node_modules\/react-native-web\//;

/** `modulePaths` are relative to the repository root, with forward slashes. */
export function findBundleViolations(modulePaths: string[], bytecodeByteCount: number): string[] {
  const violations = modulePaths
    .filter(modulePath => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
    .map(modulePath => `development module ${modulePath} is in the release bundle`);
  if (bytecodeByteCount > MAX_BYTECODE_BYTES) {
    violations.push(`bytecode size ${bytecodeByteCount} exceeds ${MAX_BYTECODE_BYTES} bytes`);
  }
  return violations;
}
