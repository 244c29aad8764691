import { Linking } from 'react-native';
import { nativeDialer } from './nativeDialer';

it('opens a tel URL', async () => {
  await nativeDialer.openDialer('+15550100');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+15550100');
});

it('rejects when no dialer opens', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(nativeDialer.openDialer('5550100')).rejects.toThrow('Unable to open URL');
});
