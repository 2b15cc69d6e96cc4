import { useEffect, useState } from 'react';
import { onKhataSave } from '../../../stores/khataStore';

/**
 * The search box's text, which a save clears. After a save on the customer's page that waits until
 * the list is in view again, so that redrawing it does not slow the save.
 */
export function useSearchUntilSave(navigation) {
  const [typed, setTyped] = useState('');
  useEffect(() => {
    let searchIsDone = false;
    function clearIfInView() {
      if (!searchIsDone || !navigation.isFocused()) return;
      searchIsDone = false;
      setTyped('');
    }
    const stops = [
      navigation.addListener('focus', clearIfInView),
      onKhataSave(() => {
        searchIsDone = true;
        clearIfInView();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
  return [typed, setTyped];
}
