import { StyleSheet } from 'react-native';
import { colors, tones } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';

/** A figure under its label. In a wrapping row they stand two abreast while the figures fit. */
export function StatCard({ label, figure, tone, testID }) {
  const { text = colors.text, ground = colors.card } = tones[tone] ?? {};
  return (
    <Card style={[styles.card, { backgroundColor: ground }]}>
      <AppText variant="caption" color={colors.label}>
        {label}
      </AppText>
      <AppText testID={testID} variant="h4" color={text}>
        {figure}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minWidth: '48%', maxWidth: '100%', justifyContent: 'space-between' },
});
