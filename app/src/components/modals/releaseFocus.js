import { Keyboard } from 'react-native';

/** A keyboard that is up already would cover a new sheet, which hears only of its coming and going. */
export function releaseFocus() {
  Keyboard.dismiss();
}
