import { formatMobile } from '@kirana/core/mobile';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Chip } from '../../../components/ui/Chip';
import { Row } from '../../../components/ui/Row';
import { Touchable } from '../../../components/ui/Touchable';
import { useBookStore } from '../../../stores/bookStore';
import { useKhataStore } from '../../../stores/khataStore';
import { cardShadow, colors, radius, space, tones } from '../../../theme';
import { Balance } from '../Balance';
import { TONE_OF_TYPE } from '../tones';

export const CustomerRow = memo(function CustomerCard({ customer, onOpen, onEnter }) {
  const { t } = useTranslation();
  const { id, name, phone, balancePaise } = customer;
  const inSpotlight = useKhataStore((state) => state.spotlight?.customerId === id);
  const rejected = useBookStore((state) => state.rejectedIds.has(id));
  const open = () => onOpen(id);

  const entryButton = (type, testID) => (
    <Chip
      narrow
      testID={testID}
      tone={TONE_OF_TYPE[type]}
      label={t(`entry.short.${type}`)}
      spokenLabel={`${t(`entry.action.${type}`)}: ${name}`}
      onPress={() => onEnter(id, type)}
    />
  );

  // The whole card opens the customer under a thumb; a screen reader gets three separate buttons.
  return (
    <Pressable
      testID="customer-row"
      accessible={false}
      focusable={false}
      onPress={open}
      style={({ pressed }) => [styles.card, (pressed || inSpotlight) && styles.lit]}
    >
      <Touchable style={styles.heading} onPress={open}>
        <AppText variant="h5" numberOfLines={2} style={styles.name}>
          {name}
        </AppText>
        <Balance variant="label" paise={balancePaise} align="right" style={styles.balance} />
      </Touchable>
      <Row>
        <Row wrap style={styles.name}>
          {phone && (
            <AppText variant="small" color={colors.label}>
              {formatMobile(phone)}
            </AppText>
          )}
          {rejected && <Badge tone="danger" label={t('common.rejected')} />}
        </Row>
        {entryButton('credit', 'row-gave')}
        {entryButton('payment', 'row-got')}
      </Row>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  card: {
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: 2,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...cardShadow,
  },
  lit: { backgroundColor: tones.warning.ground },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: space.sm },
  name: { flex: 1 },
  balance: { maxWidth: '62%' },
});
