import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {PLATFORMS, reactNative, type PlatformName} from './reactNative';

/** Metro's source map, which has a section for each module. */
interface IndexMap {
  sections: {map: {sources: string[]}}[];
}

const NEVER_SHIPPED = ['dev', 'test', 'scripts'];

/** Where React Native's own Gradle and Xcode steps find the compiler. */
const HERMESC = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function buildBundle(platform: PlatformName): string {
  const folder = path.join('build', platform);
  const bundle = path.join(folder, 'index.bundle');
  rmSync(folder, {recursive: true, force: true});
  mkdirSync(folder, {recursive: true});
  reactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'sourcemap-output': `${bundle}.map`,
    'assets-dest': folder,
  });
  return bundle;
}

function readSources(bundle: string): string[] {
  const {sections} = JSON.parse(
    readFileSync(`${bundle}.map`, 'utf8'),
  ) as IndexMap;
  return sections
    .flatMap(({map}) => map.sources)
    .map(source => path.relative('.', source));
}

function checkSources(bundle: string): void {
  const sources = readSources(bundle);
  assert(sources.includes('index.js'), `${bundle}.map does not name index.js`);
  const strays = sources.filter(source =>
    NEVER_SHIPPED.some(folder => source.startsWith(folder + path.sep)),
  );
  assert(strays.length === 0, `${bundle} holds ${strays.join(', ')}`);
}

function compile(bundle: string): string {
  const bytecode = `${bundle}.hbc`;
  const flags = ['-w', '-O', '-emit-binary', '-output-source-map'];
  execFileSync(HERMESC, [...flags, '-out', bytecode, bundle]);
  return bytecode;
}

for (const platform of PLATFORMS) {
  const bundle = buildBundle(platform);
  checkSources(bundle);
  const bytecode = compile(bundle);
  const megabytes = statSync(bytecode).size / 1e6;
  console.log(`${platform}: ${bytecode}, ${megabytes.toFixed(1)} MB`);
}
