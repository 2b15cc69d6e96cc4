import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { askForCode, launch, newNumber, press, signIn, type } from './support/app';

const onAndroid = Platform.OS === 'android' ? test : test.skip;
const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

onAndroid('Back returns from the code to the number', async () => {
  await launch();
  await askForCode(newNumber());
  await pressBack();
  expect(await screen.findByTestId('phone-input')).toBeOnTheScreen();
});

onAndroid('Back asks before leaving a half-filled Shop Setup', async () => {
  await launch();
  await signIn(newNumber());
  await type('shop-name', 'Gupta Kirana');
  await pressBack();
  await press('confirm-no');
  expect(screen.getByTestId('shop-name')).toHaveDisplayValue('Gupta Kirana');
});
