import { parseAppConfig } from './app-config';

const values = { apiUrl: 'https://api.example.com', googleClientId: 'id', appVersion: '1.0.0' };

describe('parseAppConfig', () => {
  it('removes a trailing slash from the API URL', () => {
    expect(parseAppConfig({ ...values, apiUrl: 'https://api.example.com/' })).toEqual(values);
  });

  it.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
    'refuses the API URL %p',
    (apiUrl) => {
      expect(() => parseAppConfig({ ...values, apiUrl })).toThrow('EXPO_PUBLIC_API_URL');
    },
  );

  it('refuses a missing Google client id', () => {
    expect(() => parseAppConfig({ ...values, googleClientId: undefined })).toThrow(
      'EXPO_PUBLIC_GOOGLE_CLIENT_ID',
    );
  });
});
