import { StyleSheet } from 'react-native';
import { radius, space, tones } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

export function Badge({ label, icon, tone = 'neutral', testID }) {
  const { text, ground } = tones[tone];
  return (
    <Row testID={testID} gap={space.xs} style={[styles.badge, { backgroundColor: ground }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <AppText variant="caption" strong color={text} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 6, paddingVertical: 1, borderRadius: radius.badge },
  label: { flexShrink: 1 },
});
