import { ERASE, keyOfCharacter } from '@kirana/core/keypad';
import { useEffect, useRef } from 'react';

/** Passes a computer keyboard's typing to the keypad. */
export function HardwareKeys({ active, onKey, onEnter }) {
  // Enter saves, unless the owner has tabbed to a button and means to press that.
  const tabbed = useRef(false);

  useEffect(() => {
    function take(event) {
      if (event.ctrlKey || event.metaKey || event.altKey) return;
      if (event.key === 'Tab') tabbed.current = true;
      const key = event.key === 'Backspace' ? ERASE : keyOfCharacter(event.key);
      if (!key && (event.key !== 'Enter' || tabbed.current)) return;
      event.preventDefault();
      event.stopPropagation();
      tabbed.current = false;
      if (key) onKey(key);
      else onEnter();
    }
    if (active) window.addEventListener('keydown', take, true);
    return () => window.removeEventListener('keydown', take, true);
  }, [active, onKey, onEnter]);

  return null;
}
