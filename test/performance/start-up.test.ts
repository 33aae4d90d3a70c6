import { globSync, readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { createSourceFile, ScriptTarget } from 'typescript';

/** The specifiers that are evaluated with the file: neither `import()` nor imports of types. */
function listStaticImports(path: string) {
  const { statements } = createSourceFile(path, readFileSync(path, 'utf8'), ScriptTarget.Latest);
  return statements
    .filter((statement) => statement.moduleSpecifier && !statement.importClause?.isTypeOnly)
    .map((statement) => statement.moduleSpecifier.text);
}

function listEvaluatedPackages(entryPaths: string[]) {
  const packageSpecifiers = new Set<string>();
  const paths = new Set(entryPaths.map((path) => resolve(path)));
  // The loop also visits the paths that it adds.
  for (const path of paths) {
    for (const specifier of listStaticImports(path)) {
      if (specifier.startsWith('.')) paths.add(require.resolve(resolve(dirname(path), specifier)));
      else packageSpecifiers.add(specifier);
    }
  }
  return [...packageSpecifiers];
}

it('evaluates no echarts module with the entry point or any route', () => {
  const specifiers = listEvaluatedPackages(['index.tsx', ...globSync('src/app/**/*.tsx')]);

  expect(specifiers.filter((specifier) => /echarts|zrender/.test(specifier))).toEqual([]);
});

it('evaluates echarts with the chart renderer', () => {
  expect(listEvaluatedPackages(['src/native/chart-renderer.ts'])).toContain('echarts/core');
});
