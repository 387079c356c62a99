import { openStore } from './key-value-store';

const mockFlushStore = jest.fn<Promise<void>, [string]>();

jest.mock('expo', () => ({
  requireOptionalNativeModule: () => ({
    flushStore: (fileName: string) => mockFlushStore(fileName),
  }),
}));
jest.mock('react-native-mmkv', () => ({ createMMKV: () => ({}) }));

afterEach(() => jest.restoreAllMocks());

describe('flushing a store', () => {
  it('names a file that MMKV does not hash', async () => {
    mockFlushStore.mockResolvedValue();

    await openStore('office:1/a').flush();

    expect(mockFlushStore).toHaveBeenLastCalledWith('office_1_a');
  });

  it('rejects on a full disk', async () => {
    mockFlushStore.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_DISK_FULL' }));

    await expect(openStore('office').flush()).rejects.toMatchObject({ code: 'ERR_DISK_FULL' });
  });

  it('logs any other failure and resolves, so that printing and sync continue', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    mockFlushStore.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_UNEXPECTED' }));

    await expect(openStore('office').flush()).resolves.toBeUndefined();
    expect(warn).toHaveBeenCalledTimes(1);
  });
});
