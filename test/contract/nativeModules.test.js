import './mockDeviceLibraries';
import { parseKotlin, parseObjectiveC, parseSwift } from './parseNativeSources';
import { recordNativeCalls } from './recordNativeCalls';

function sortUnique(values) {
  return [...new Set(values)].sort();
}

function formatSignatures(methods) {
  return methods
    .map(
      ({ moduleName, methodName, argumentCount, hasPromise }) =>
        `${moduleName}.${methodName} argumentCount=${argumentCount} hasPromise=${hasPromise}`,
    )
    .sort();
}

function formatSelectors(methods) {
  return methods
    .map(({ moduleName, selector }) => `${moduleName} ${selector}`)
    .sort();
}

describe('Android', () => {
  const kotlin = parseKotlin();
  let javaScript;

  beforeAll(async () => {
    javaScript = await recordNativeCalls('android');
  });

  it('Kotlin exports the methods that JavaScript and NativeEventEmitter call', () => {
    const emitterModuleNames = sortUnique(
      javaScript.eventNames.map(eventName => eventName.split('.')[0]),
    );
    const emitterMethods = emitterModuleNames.flatMap(moduleName =>
      ['addListener', 'removeListeners'].map(methodName => ({
        moduleName,
        methodName,
        argumentCount: 1,
        hasPromise: false,
      })),
    );
    expect(formatSignatures(kotlin.methods)).toEqual(
      formatSignatures([...javaScript.methods, ...emitterMethods]),
    );
  });

  it('Kotlin emits the events that JavaScript subscribes to', () => {
    expect(sortUnique(kotlin.emittedEventNames)).toEqual(
      sortUnique(javaScript.eventNames),
    );
  });

  it('the React package creates every module', () => {
    expect(sortUnique(kotlin.registeredClassNames)).toEqual(
      sortUnique(kotlin.moduleClassNames),
    );
  });
});

describe('iOS', () => {
  const objectiveC = parseObjectiveC();
  const swift = parseSwift();
  let javaScript;

  beforeAll(async () => {
    javaScript = await recordNativeCalls('ios');
  });

  it('Objective-C exports the methods that JavaScript calls', () => {
    expect(formatSignatures(objectiveC.methods)).toEqual(
      formatSignatures(javaScript.methods),
    );
  });

  it('Swift implements the methods that JavaScript calls', () => {
    expect(formatSignatures(swift.methods)).toEqual(
      formatSignatures(javaScript.methods),
    );
  });

  it('Swift has the selectors that Objective-C exports', () => {
    expect(formatSelectors(swift.methods)).toEqual(
      formatSelectors(objectiveC.methods),
    );
  });

  it('Swift lists the events that JavaScript subscribes to in supportedEvents', () => {
    expect(sortUnique(swift.supportedEventNames)).toEqual(
      sortUnique(javaScript.eventNames),
    );
  });

  it('Swift emits the events that JavaScript subscribes to', () => {
    expect(sortUnique(swift.emittedEventNames)).toEqual(
      sortUnique(javaScript.eventNames),
    );
  });
});
