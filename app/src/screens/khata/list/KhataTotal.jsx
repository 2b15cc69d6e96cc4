import { khataTotals } from '@kirana/core/dues';
import { formatRupees } from '@kirana/core/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { useBookStore } from '../../../stores/bookStore';
import { colors, radius, space } from '../../../theme';
import { DuesSheet } from './DuesSheet';

// A longer one would not fit a narrow phone.
const LONGEST_LARGE_FIGURE = 11;

export function KhataTotal() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const complete = useBookStore((state) => state.complete);
  const figure = useBookStore((state) =>
    formatRupees(khataTotals(state.customers).receivablePaise),
  );
  const title = t('khata.totalReceivable');
  return (
    <>
      <Touchable testID="open-dues" style={styles.card} onPress={() => setOpen(true)}>
        <View style={styles.texts}>
          <AppText variant="small" color={colors.onPrimaryMuted}>
            {complete ? title : t('khata.incomplete', { figure: title })}
          </AppText>
          <AppText
            testID="total-receivable"
            variant={figure.length > LONGEST_LARGE_FIGURE ? 'h2' : 'figure'}
            color={colors.onPrimary}
            maxFontSizeMultiplier={1.1}
            style={styles.figure}
          >
            {figure}
          </AppText>
        </View>
        <Icon name="chevron-forward" color={colors.onPrimary} />
      </Touchable>
      {open && <DuesSheet onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.lg,
    marginBottom: space.md,
    paddingHorizontal: space.md,
    paddingTop: 6,
    paddingBottom: 2,
    borderRadius: radius.card,
    backgroundColor: colors.primaryDark,
  },
  texts: { flex: 1 },
  // Digits carry no vowel signs, so they need less room than a line of text.
  figure: { lineHeight: 44 },
});
