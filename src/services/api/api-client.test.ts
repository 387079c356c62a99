import { createHttpAdapter } from '@test/fake-api/http-adapter';

import { createApiClient } from './api-client';

describe('a failed download', () => {
  it.each([
    ['the API', JSON.stringify({ error: { code: 'staff_deactivated' } }), 'staff_deactivated', 1],
    ['a proxy', '<html>Forbidden</html>', 'unreachable', 0],
  ])('is classified by the body that %s sent', async (_, body, expectedFailure, refusalCount) => {
    const onRefusal = jest.fn();
    const httpAdapter = createHttpAdapter(
      async () => ({ status: 403, contentType: 'text/plain', body }),
      () => null,
    );
    const api = createApiClient({ apiUrl: 'https://api.test', httpAdapter, onRefusal });

    await expect(
      api.request({ url: '/office/logo', responseType: 'arraybuffer' }),
    ).rejects.toMatchObject({ failure: expectedFailure });
    expect(onRefusal).toHaveBeenCalledTimes(refusalCount);
  });
});
