import { useIsFocused } from '@react-navigation/native';
import { createContext, useMemo } from 'react';

/** Where a Screen stands. The default is for those shown outside any navigator. */
export const PlaceContext = createContext({ focused: true, aboveTabs: false });

export function ScreenPlace({ aboveTabs = false, children }) {
  const focused = useIsFocused();
  const place = useMemo(() => ({ focused, aboveTabs }), [focused, aboveTabs]);
  return <PlaceContext value={place}>{children}</PlaceContext>;
}
