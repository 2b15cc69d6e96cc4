import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { useSyncSummary } from './useSyncSummary';

/** One quiet line for the header. It never wraps, so that a sync cannot move the list below. */
export function SyncStatus() {
  const { standing, icon, brief } = useSyncSummary();
  return (
    <Row testID={`sync-${standing}`} gap={space.xs}>
      <Icon name={icon} size={14} color={colors.onPrimaryMuted} />
      <AppText
        variant="caption"
        color={colors.onPrimaryMuted}
        numberOfLines={1}
        style={styles.text}
      >
        {brief}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
