// Fails if a production build has a module or a file from a dev/ directory. Reads what each bundler recorded.
import { readFileSync } from 'node:fs';
import { dirname, isAbsolute, relative, resolve } from 'node:path';
import { listFiles } from './listFiles';

const BUNDLE_PATTERN = /\.(js|hbc)$/;

interface Build {
  directory: string;
  /** Returns paths relative to the repository. */
  listModules: (directory: string) => string[];
  /** Its absence shows that the module list is incomplete or in an unknown format. */
  entryModule: string;
}

const BUILDS: Build[] = [
  { directory: 'server/dist', listModules: listTypeScriptModules, entryModule: 'server/src/main.ts' },
  { directory: 'app/dist/web', listModules: listMetroModules, entryModule: 'app/index.ts' },
  { directory: 'app/dist/phone', listModules: listMetroModules, entryModule: 'app/index.ts' },
  { directory: 'console/dist', listModules: listViteModules, entryModule: 'console/src/main.tsx' },
];

function listBundles(directory: string): string[] {
  return listFiles(directory).filter((path) => BUNDLE_PATTERN.test(path));
}

/** Throws for a bundle without a source map. */
function readSources(bundlePath: string): string[] {
  return (JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] }).sources;
}

function listTypeScriptModules(directory: string): string[] {
  return listBundles(directory).flatMap((path) =>
    readSources(path).map((source) => relative('.', resolve(dirname(path), source))),
  );
}

/** Metro's paths start with a slash at the root of the workspace. */
function listMetroModules(directory: string): string[] {
  return listBundles(directory).flatMap((path) => readSources(path).map((source) => source.replace(/^\//, '')));
}

function listViteModules(directory: string): string[] {
  const moduleIds = JSON.parse(readFileSync(`${directory}/.vite/modules.json`, 'utf8')) as string[];
  return moduleIds.map((id) => (isAbsolute(id) ? relative('.', id) : id));
}

/** A library's own dev/ directory does not count. */
function isDevPath(path: string): boolean {
  return /(^|\/)(dist-)?dev\//.test(path.replace(/node_modules\/(?!@ondam\/).*/, ''));
}

for (const { directory, listModules, entryModule } of BUILDS) {
  const modules = listModules(directory);
  if (!modules.includes(entryModule)) {
    throw new Error(`The module list of ${directory} lacks ${entryModule}`);
  }
  const devPaths = new Set([...modules, ...listFiles(directory)].filter(isDevPath));
  if (devPaths.size > 0) {
    console.error(`${directory} contains development code:\n  ${[...devPaths].join('\n  ')}`);
    process.exitCode = 1;
  } else {
    console.log(`${directory}: ${modules.length} modules, none from a dev/ directory`);
  }
}
