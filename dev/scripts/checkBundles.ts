import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Fails if a production bundle in dist/ contains a module from dev/, test/ or bench/.

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_MODULE_PATTERN = /^\/?(dev|test|bench)\/|^\/?src\/.*\.test\.tsx?$/;
const APP_MODULE_PATTERN = /^\/?src\/App\.tsx$/;

/** The source map format requires this field. */
interface SourceMap {
  sources: string[];
}

function listBundledModules(platform: string): string[] {
  const bundleDirectory = path.join('dist', '_expo', 'static', 'js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as SourceMap).sources);
}

for (const platform of PLATFORMS) {
  const modules = listBundledModules(platform);
  if (!modules.some((module) => APP_MODULE_PATTERN.test(module))) {
    throw new Error(`The ${platform} source map does not list src/App.tsx, so its paths cannot be checked`);
  }
  const developmentModules = modules.filter((module) => DEVELOPMENT_MODULE_PATTERN.test(module));
  if (developmentModules.length > 0) {
    throw new Error(`The ${platform} bundle contains development modules: ${developmentModules.join(', ')}`);
  }
  console.log(`${platform}: ${modules.length} modules, none from dev/, test/ or bench/`);
}
