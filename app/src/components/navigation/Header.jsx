import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../theme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

/**
 * The primary bar. `subtitle` is text or an element; `actions` hold the props of IconButtons;
 * children continue the bar below the title.
 */
export function Header({ title, subtitle, onBack, actions = [], children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <Row gap={0} style={styles.titleRow}>
        {onBack && (
          <IconButton
            testID="go-back"
            icon="arrow-back"
            label={t('common.back')}
            color={colors.onPrimary}
            onPress={onBack}
          />
        )}
        <View style={[styles.titles, !onBack && styles.titlesAtEdge]}>
          <AppText role="heading" variant="h4" color={colors.onPrimary} numberOfLines={2}>
            {title}
          </AppText>
          {typeof subtitle === 'string' ? (
            <AppText variant="caption" color={colors.onPrimaryMuted}>
              {subtitle}
            </AppText>
          ) : (
            subtitle
          )}
        </View>
        {actions.map((action) => (
          <IconButton key={action.icon} color={colors.onPrimary} {...action} />
        ))}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.primary },
  titleRow: { minHeight: 56, paddingHorizontal: space.xs },
  titles: { flex: 1, paddingVertical: 6 },
  titlesAtEdge: { paddingLeft: space.md },
});
