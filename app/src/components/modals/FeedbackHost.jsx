import { StyleSheet, View } from 'react-native';
import { useFeedbackStore } from '../../stores/feedbackStore';
import { ConfirmDialog } from './ConfirmDialog';

/** Mounted once, after the screens. */
export function FeedbackHost() {
  const shielded = useFeedbackStore((state) => state.shielded);
  return (
    <>
      {shielded && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      <ConfirmDialog />
    </>
  );
}
