import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Row';

/** A label on the left and its figure on the right, as in a list of totals. */
export function FigureRow({ label, figure, strong = false, color, testID }) {
  return (
    <Row spread>
      <AppText variant="small" strong={strong} color={colors.label} style={styles.label}>
        {label}
      </AppText>
      <AppText testID={testID} variant={strong ? 'h5' : 'body'} color={color} align="right">
        {figure}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
