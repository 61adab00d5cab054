import path from 'node:path';
import { INDEX_ONLY_PATTERN, LAYERS } from './layers.mjs';

/** `modulePath` is relative to `root` and has no extension. */
function findLayer(root, modulePath) {
  const matches = LAYERS[root].flatMap((names, level) =>
    names.flatMap((name) => {
      const [match] = modulePath.match(`^${name.replace('*', '[^/]+')}(?=/|$)`) ?? [];
      return match ? [{ name: match, level }] : [];
    }),
  );
  return matches.sort((first, second) => second.name.length - first.name.length)[0];
}

function findViolation(root, importerPath, importedPath) {
  const importer = findLayer(root, importerPath);
  const imported = findLayer(root, importedPath);
  if (!importer || !imported) {
    return `${root}/${importer ? importedPath : importerPath} is in no layer of lint/layers.mjs`;
  }
  if (importer.name === imported.name) return undefined;
  if (imported.level > importer.level)
    return `Upward import: ${importer.name} must not import ${imported.name}`;
  if (imported.level === importer.level)
    return `Sideways import: ${importer.name} must not import ${imported.name}`;
  if (INDEX_ONLY_PATTERN.test(imported.name) && importedPath !== imported.name) {
    return `Deep import: import ${imported.name} through its index.ts`;
  }
  return undefined;
}

export const layerRule = {
  create(context) {
    const filePath = path.relative(context.cwd, context.filename).replaceAll(path.sep, '/');
    const root = Object.keys(LAYERS).find((name) => filePath.startsWith(`${name}/`));
    const importerPath = path.posix.relative(root, filePath).replace(/\.tsx?$/, '');

    function checkImport({ source }) {
      const specifier = source?.value ?? '';
      if (!/^(\.|@\/)/.test(specifier)) return;
      const importedPath = specifier.startsWith('@/')
        ? specifier.slice(2)
        : path.posix.join(importerPath, '..', specifier);
      // `no-restricted-imports` covers the paths outside `root`.
      if (importedPath.startsWith('..')) return;
      const message = findViolation(root, importerPath, importedPath);
      if (message) context.report({ node: source, message });
    }

    return {
      'ImportDeclaration, ImportExpression, ExportNamedDeclaration, ExportAllDeclaration':
        checkImport,
    };
  },
};
