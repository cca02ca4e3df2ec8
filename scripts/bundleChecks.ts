const MAX_BYTECODE_BYTES = 8_000_000;
const DEVELOPMENT_MODULE_PATTERN = /^(dev|e2e)\/|(^|\/)node_modules\/react-native-web\//;
// How Metro emits a screen loader when it inlines imports, before minification.
const LAZY_LOADER_PATTERN = /Home: \(\) => _\$\$_REQUIRE\(/;

interface Bundle {
  script: string;
  /** Relative to the repository root, with forward slashes. */
  modulePaths: string[];
  bytecodeByteCount: number;
}

export function findBundleViolations({script, modulePaths, bytecodeByteCount}: Bundle): string[] {
  const violations = modulePaths
    .filter(modulePath => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
    .map(modulePath => `development module ${modulePath} is in the release bundle`);
  if (bytecodeByteCount > MAX_BYTECODE_BYTES) {
    violations.push(`bytecode size ${bytecodeByteCount} exceeds ${MAX_BYTECODE_BYTES} bytes`);
  }
  if (!LAZY_LOADER_PATTERN.test(script)) {
    violations.push('imports are not inlined, so every screen loads at start-up');
  }
  return violations;
}
