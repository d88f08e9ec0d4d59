import { Linking } from 'react-native';

import { dial } from './dial';

const openURL = jest.spyOn(Linking, 'openURL');
const canOpenURL = jest.spyOn(Linking, 'canOpenURL');

test.each([
  ['+57 (601) 555-0101', 'tel:+576015550101'],
  ['310 555 0101 / 311 555 0102', 'tel:3105550101'],
  ['601 555 0101 ext. 12', 'tel:6015550101'],
])('%s is dialled as %s', async (phone, url) => {
  openURL.mockResolvedValue(true);
  await dial(phone);
  expect(openURL).toHaveBeenLastCalledWith(url);
});

test('a cancelled call is no failure, and a device that cannot call is one', async () => {
  openURL.mockRejectedValue(new Error('Unable to open URL'));
  canOpenURL.mockResolvedValueOnce(true).mockResolvedValueOnce(false);

  await expect(dial('3105550101')).resolves.toBeUndefined();
  await expect(dial('3105550101')).rejects.toThrow('Unable to open URL');
});
