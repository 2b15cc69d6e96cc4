import { ERASE, keyOfCharacter } from '@kirana/core/keypad';
import { useEffect, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';

/**
 * Passes a plugged-in keyboard's typing to the keypad. A phone reports such keys only to a focused
 * text field, so this is an unseen one that holds the sum and never raises the screen's keyboard.
 */
export function HardwareKeys({ sum, active, onKey, onEnter }) {
  const field = useRef(null);
  // On a busy phone several changes arrive together, with no render to bring `sum` up to date.
  const unrendered = useRef(null);
  useEffect(() => {
    if (active) field.current?.focus();
  }, [active]);

  function pressDifference(text) {
    const before = unrendered.current ?? sum;
    unrendered.current = text;
    queueMicrotask(() => (unrendered.current = null));
    if (text.length < before.length) onKey(ERASE);
    Array.from(text.slice(before.length), keyOfCharacter).filter(Boolean).forEach(onKey);
  }

  return (
    <TextInput
      ref={field}
      testID="hardware-keys"
      aria-hidden
      caretHidden
      autoCorrect={false}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      value={sum}
      selection={{ start: sum.length, end: sum.length }}
      style={styles.unseen}
      onChangeText={pressDifference}
      onSubmitEditing={onEnter}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0 },
});
