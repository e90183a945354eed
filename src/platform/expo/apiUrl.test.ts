import { resolveApiUrl } from '@/platform/expo/apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.0.2.7:8081' } }));

afterEach(() => jest.restoreAllMocks());

describe('in development', () => {
  test("the default is port 8000 of Metro's host", () => {
    expect(resolveApiUrl(undefined)).toBe('http://192.0.2.7:8000');
  });

  test('a configured URL replaces the default', () => {
    expect(resolveApiUrl('http://localhost:8001')).toBe('http://localhost:8001');
  });
});

describe('in a release', () => {
  beforeEach(() => void jest.replaceProperty(globalThis, '__DEV__', false));

  test('an HTTPS URL is accepted', () => {
    expect(resolveApiUrl('https://api.example.com')).toBe('https://api.example.com');
  });

  test.each([undefined, 'http://api.example.com'])('%s is rejected', (configuredUrl) => {
    expect(() => resolveApiUrl(configuredUrl)).toThrow(
      'EXPO_PUBLIC_API_URL must be an https:// URL',
    );
  });
});
