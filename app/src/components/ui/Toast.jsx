import { StyleSheet } from 'react-native';
import { hideToast, useFeedbackStore } from '../../stores/feedbackStore';
import { space } from '../../theme';
import { Notice } from './Notice';

/** The current toast. It takes room in the layout instead of floating, so it covers no button. */
export function Toast({ style }) {
  const toast = useFeedbackStore((state) => state.toast);
  if (!toast) return null;
  const act = () => {
    hideToast();
    toast.action.onPress();
  };
  return (
    <Notice
      testID="toast"
      message={toast.message}
      tone={toast.tone}
      action={toast.action && { ...toast.action, onPress: act }}
      style={[styles.toast, style]}
    />
  );
}

const styles = StyleSheet.create({ toast: { marginHorizontal: space.lg, marginTop: space.sm } });
