import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconDisc } from './IconDisc';

/** `action` holds the props of a Button. */
export function EmptyState({ icon, tone, title, hint, action }) {
  return (
    <View style={styles.box}>
      {icon && <IconDisc icon={icon} tone={tone} />}
      <AppText variant="h5" align="center">
        {title}
      </AppText>
      {hint ? (
        <AppText variant="small" color={colors.muted} align="center">
          {hint}
        </AppText>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.sm, padding: space.xl },
  action: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginTop: space.sm,
    paddingHorizontal: space.lg,
  },
});
