import { createConfig } from './config';

test('removes a trailing slash from apiUrl', () => {
  expect(createConfig('https://api.example.com/').apiUrl).toBe('https://api.example.com');
});

test.each([undefined, '', 'api.example.com', 'ftp://example.com'])('rejects apiUrl %p', apiUrl => {
  expect(() => createConfig(apiUrl)).toThrow('DAWABAHI_API_URL');
});
