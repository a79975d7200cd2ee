import fs from 'node:fs';
import path from 'node:path';
import { listFiles } from '../../scripts/listFiles';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const COMMENT_PATTERN = /\/\*[\s\S]*?\*\/|^\s*\/\/.*/gm;
const EVENT_NAME_PATTERN = /"(Sotto[A-Z]\w*\.\w+)"/g;

/** Returns the text, without comments, of each `extension` file under `directory`. */
function readSources(directory, extension) {
  return listFiles(path.join(PROJECT_DIRECTORY, directory))
    .filter(filePath => filePath.endsWith(extension))
    .map(filePath =>
      fs.readFileSync(filePath, 'utf8').replace(COMMENT_PATTERN, ''),
    );
}

/** Returns the first group of each match of the global `pattern`. */
function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

/**
 * Returns one entry per match of `methodPattern` in each source that declares a
 * module. `parseMethod` receives the match's groups.
 */
function parseMethods({
  sources,
  moduleNamePattern,
  methodPattern,
  parseMethod,
}) {
  return sources.flatMap(source => {
    const moduleName = source.match(moduleNamePattern)?.[1];
    const matches = moduleName ? [...source.matchAll(methodPattern)] : [];
    return matches.map(([, ...groups]) => ({
      moduleName,
      ...parseMethod(...groups),
    }));
  });
}

function countParameters(declaration) {
  return declaration.split(':').length - 1;
}

function describeAppleMethod(selector, declaration) {
  const hasPromise = /RCTPromiseResolveBlock[\s\S]*RCTPromiseRejectBlock/.test(
    declaration,
  );
  return {
    selector,
    methodName: selector.split(':')[0],
    argumentCount: countParameters(declaration) - (hasPromise ? 2 : 0),
    hasPromise,
  };
}

/** Returns the `@ReactMethod` methods, the event name literals and the registered classes. */
export function parseKotlin() {
  const sources = readSources('android/app/src/main', '.kt');
  const methods = parseMethods({
    sources,
    moduleNamePattern: /const val NAME = "(\w+)"/,
    methodPattern: /@ReactMethod\s+fun (\w+)\(([^)]*)\)/g,
    parseMethod(methodName, parameters) {
      const hasPromise = /: Promise,?\s*$/.test(parameters);
      const argumentCount = countParameters(parameters) - (hasPromise ? 1 : 0);
      return { methodName, argumentCount, hasPromise };
    },
  });
  const text = sources.join('\n');
  const packageSource = sources.find(source =>
    source.includes('BaseReactPackage()'),
  );
  return {
    methods,
    emittedEventNames: findCaptures(text, EVENT_NAME_PATTERN),
    moduleClassNames: findCaptures(text, /class (\w+Module)\(/g),
    registeredClassNames: findCaptures(packageSource, /\b([A-Z]\w+Module)\(/g),
  };
}

/** Returns the `@objc(selector:)` methods, and the events that are declared and emitted. */
export function parseSwift() {
  const sources = readSources('ios/Sotto', '.swift');
  const methods = parseMethods({
    sources,
    moduleNamePattern: /@objc\((Sotto\w+)\)\s+(?:final )?class/,
    methodPattern: /@objc\(([\w:]+)\)\s+func \w+\(([^)]*)\)/g,
    parseMethod: describeAppleMethod,
  });
  const text = sources.join('\n');
  const declarationPattern = /func supportedEvents\(\)[^}]*\}/g;
  return {
    methods,
    supportedEventNames: findCaptures(
      text.match(declarationPattern).join('\n'),
      EVENT_NAME_PATTERN,
    ),
    emittedEventNames: findCaptures(
      text.replace(declarationPattern, ''),
      EVENT_NAME_PATTERN,
    ),
  };
}

/** Returns the `RCT_EXTERN_METHOD` exports. */
export function parseObjectiveC() {
  const methods = parseMethods({
    sources: readSources('ios/Sotto', '.m'),
    moduleNamePattern: /RCT_EXTERN_MODULE\s*\((\w+),/,
    methodPattern: /RCT_EXTERN_METHOD\(((?:[^()]|\([^()]*\))*)\)/g,
    parseMethod(declaration) {
      const labels = findCaptures(declaration, /(\w+)\s*:/g);
      const selector = labels.map(label => `${label}:`).join('');
      return describeAppleMethod(selector || declaration.trim(), declaration);
    },
  });
  return { methods };
}
