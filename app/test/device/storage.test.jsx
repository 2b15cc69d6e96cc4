import { File, Paths } from 'expo-file-system';
import { files } from '../../src/services/files';
import { savedSession } from '../../src/services/tokens';
import { phone, wipeFiles } from '../screens/support/phone';

describe('files', () => {
  test('a write makes its folders, and the next replaces it', async () => {
    await files.write('shop/queue/1.json', 'a longer first text');
    await files.write('shop/queue/1.json', 'रमेश 🙂');

    expect(await files.read('shop/queue/1.json')).toBe('रमेश 🙂');
    expect(new File(Paths.document, 'shop', 'queue', '1.json').exists).toBe(true);
  });

  test('what is not there reads as nothing, and can be removed', async () => {
    await files.remove('shop/1.json');
    await files.removeFolder('shop');

    expect(await files.read('shop/1.json')).toBeNull();
    expect(await files.list('shop')).toEqual([]);
  });

  test('listing and removing keep to their folder', async () => {
    for (const path of ['shop/1', 'shop/2', 'shop/deep/3', 'shop2/4'])
      await files.write(path, path);
    await files.remove('shop/2');
    expect((await files.list('shop')).sort()).toEqual(['1', 'deep']);

    await files.removeFolder('shop');
    expect(await files.read('shop/deep/3')).toBeNull();
    expect(await files.read('shop2/4')).toBe('shop2/4');
  });
});

describe('the saved session', () => {
  const session = { accountId: 'a', token: 'short-lived', refreshToken: 'long-lived' };

  test('is kept in the keychain and not in AsyncStorage, until it is cleared', async () => {
    await savedSession.write(session);
    expect(await savedSession.read()).toEqual(session);
    expect([...phone.secrets.values()].join()).toContain('long-lived');
    expect(phone.values.size).toBe(0);

    await savedSession.clear();
    expect(await savedSession.read()).toBeNull();
    expect(phone.secrets.size).toBe(0);
  });

  test('is ignored when the keychain has outlived an uninstall', async () => {
    await savedSession.write(session);
    wipeFiles();

    expect(await savedSession.read()).toBeNull();
  });
});
