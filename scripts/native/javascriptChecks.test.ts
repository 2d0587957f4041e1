import {describe, expect, test} from 'vitest';
import {findMissingApis} from './findMissingApis';
import {findBundleContentProblems} from './releaseBundle';
import {
  findRuntimeApiProblems,
  findRuntimeVersionProblems,
} from './runtimeCompatibility';

describe('findMissingApis', () => {
  test.each([
    ['structuredClone(card)', 'structuredClone'],
    ['new TextDecoder()', 'TextDecoder'],
    ['if (localStorage) {}', 'localStorage'],
    ['globalThis.crypto.randomUUID()', 'crypto'],
    ['Object.groupBy(card)', 'Object.groupBy'],
    ['AbortSignal.timeout(5)', 'AbortSignal.timeout'],
    ['card && URL.canParse(card)', 'URL.canParse'],
    ['new globalThis.Intl.ListFormat()', 'Intl.ListFormat'],
    ['card?.toSorted()', '.toSorted'],
    ['card.values().map(String)', 'Iterator.prototype.map'],
    [
      'new Intl.NumberFormat("en", {notation: "compact"})',
      'NumberFormat option notation',
    ],
    [
      'card.toLocaleString("en", {signDisplay: "always"})',
      'toLocaleString option signDisplay',
    ],
  ])('reports %s', (code, expected) => {
    expect(findMissingApis(`var card; ${code}`)).toEqual([expected]);
  });

  test.each([
    'Object.values(card).map(String).toReversed().at(-1)',
    'new Intl.NumberFormat("en", {style: "currency"})',
    'function read(document) { return {location: document.name}; }',
    'if (typeof Buffer !== "undefined") Buffer.from(card)',
    'if (card && window.addEventListener) window.addEventListener()',
    'URL.canParse ? URL.canParse(card) : new URL(card)',
    'globalThis.crypto?.randomUUID()',
    'globalThis.registry = []; globalThis.registry.push(card)',
  ])('accepts %s', code => {
    expect(findMissingApis(`var card; ${code}`)).toEqual([]);
  });
});

test('a reviewed use exempts only that API in that module', () => {
  const code = 'new FileReaderSync(new Worker())';
  expect(
    findRuntimeApiProblems([
      {path: 'node_modules/papaparse/papaparse.min.js', code},
      {path: 'packages/core/src/index.ts', code: 'new FileReaderSync()'},
    ]),
  ).toEqual([
    'node_modules/papaparse/papaparse.min.js uses Worker, which a phone lacks',
    'packages/core/src/index.ts uses FileReaderSync, which a phone lacks',
  ]);
});

test('the API lists must describe the installed runtime', () => {
  expect(findRuntimeVersionProblems()).toEqual([]);
  expect(findRuntimeVersionProblems({'react-native': '0.1.0'})).toEqual([
    expect.stringContaining('describes react-native 0.1.0'),
  ]);
});

test('a release bundle must contain the app and no development code', () => {
  expect(findBundleContentProblems([])).toEqual([
    'The source map does not list App.tsx',
  ]);
  expect(
    findBundleContentProblems([
      'App.tsx',
      'node_modules/zod/test/index.js',
      'dev/index.js',
      'src/App.test.tsx',
    ]),
  ).toEqual([
    'The release bundle contains dev/index.js',
    'The release bundle contains src/App.test.tsx',
  ]);
});
