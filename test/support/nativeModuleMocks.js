require('@shopify/flash-list/jestSetup');

// The setup above also replaces FlashList with an export that version 2.0.2 does not have.
jest.dontMock('@shopify/flash-list');
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Hermes has no global Buffer. With one, @exodus/bytes takes Expo's UTF-8-only TextDecoder for Node's complete one.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual('@exodus/bytes/encoding-lite.js');
  } finally {
    globalThis.Buffer = nodeBuffer;
  }
});
