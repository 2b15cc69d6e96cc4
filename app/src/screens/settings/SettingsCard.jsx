import { StyleSheet } from 'react-native';
import { Card } from '../../components/ui/Card';
import { space } from '../../theme';

export function SettingsCard({ children }) {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.sm },
});
