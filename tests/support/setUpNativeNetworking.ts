/** Import this before axios, which reads both globals when it loads. */
import FormData from 'react-native/Libraries/Network/FormData';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: { addListener: jest.fn(), sendRequest: jest.fn() },
}));

Object.assign(globalThis, { FormData, XMLHttpRequest });
