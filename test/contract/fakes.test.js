import './mockDeviceLibraries';
import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { createNativePlatform } from '../../src/native/createNativePlatform';
import { createNativeModuleMock } from './createNativeModuleMock';

const { platform: fakePlatform } = createFakePlatform();
const nativePlatform = createNativePlatform(
  new Proxy({}, { get: () => createNativeModuleMock() }),
);
const MEMBERS_WITH_EVENTS = Object.keys(nativePlatform).filter(
  member => nativePlatform[member].addListener,
);

/** Returns `value` with each leaf replaced by its type name. */
function describeTypes(value) {
  if (typeof value !== 'object') {
    return typeof value;
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, member]) => [key, describeTypes(member)]),
  );
}

/** Reads the event names from the error that `addListener` throws for an unknown one. */
function getEventNames(eventSource) {
  try {
    eventSource.addListener('unknownEvent', jest.fn());
  } catch (error) {
    return error.message.split('expected one of ')[1].split(', ').sort();
  }
  throw new Error('addListener accepted the eventName "unknownEvent"');
}

it('the fake platform has the members and methods of the native one', () => {
  expect(describeTypes(fakePlatform)).toEqual(describeTypes(nativePlatform));
});

it.each(MEMBERS_WITH_EVENTS)(
  'the fake %s has the events of its wrapper',
  member => {
    expect(getEventNames(fakePlatform[member])).toEqual(
      getEventNames(nativePlatform[member]),
    );
  },
);
