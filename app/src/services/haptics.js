import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A phone that cannot vibrate is no reason to disturb a save. */
export function tick() {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
