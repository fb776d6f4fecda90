import { resolveApiUrl } from './apiUrl';

it('prefers the configured URL and removes its trailing slash', () => {
  const apiUrl = resolveApiUrl({
    configuredUrl: 'https://api.sayso.example/',
    metroHostUri: 'laptop.test:8081',
  });

  expect(apiUrl).toBe('https://api.sayso.example');
});

it("uses Metro's host in a development build", () => {
  const apiUrl = resolveApiUrl({ configuredUrl: undefined, metroHostUri: 'laptop.test:8081' });

  expect(apiUrl).toBe('http://laptop.test:8000');
});

it('names the missing variable in a release build', () => {
  expect(() => resolveApiUrl({ configuredUrl: undefined, metroHostUri: undefined })).toThrow(
    'EXPO_PUBLIC_API_URL',
  );
});
