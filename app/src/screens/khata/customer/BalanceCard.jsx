import { daysBetween } from '@kirana/core/dates';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { Row } from '../../../components/ui/Row';
import { useRead } from '../../../hooks/useRead';
import { useToday } from '../../../hooks/useToday';
import { formatDayBriefly, formatMoment } from '../../../i18n/format';
import { useBookStore } from '../../../stores/bookStore';
import { readRemindedAt } from '../../../stores/khataSharing';
import { colors, space } from '../../../theme';
import { Balance } from '../Balance';
import { RemindSheet } from './RemindSheet';

function dueSinceText(dueSince, t, today) {
  const count = daysBetween(dueSince, today);
  if (count <= 0) return t('customer.dueSinceToday');
  return t('customer.dueSince', { date: formatDayBriefly(dueSince, t, today), count });
}

export function BalanceCard({ customer, onStatement }) {
  const { t } = useTranslation();
  const today = useToday();
  const [reminding, setReminding] = useState(false);
  const complete = useBookStore((state) => state.complete);
  const roomForIcons = useWindowDimensions().width >= 360;
  const { id, balancePaise, dueSince } = customer;
  const { data: remindedAt } = useRead(
    useCallback(() => readRemindedAt(id), [id]),
    reminding,
  );

  return (
    <Card style={styles.card}>
      <Balance
        testID="customer-balance"
        variant="h2"
        paise={balancePaise}
        maxFontSizeMultiplier={1.2}
      />
      {complete && dueSince && (
        <AppText testID="due-since" variant="small" color={colors.label}>
          {dueSinceText(dueSince, t, today)}
        </AppText>
      )}
      {remindedAt && balancePaise > 0 && (
        <AppText testID="reminded-at" variant="caption" color={colors.muted}>
          {t('remind.lastOpened', { when: formatMoment(remindedAt, t, today) })}
        </AppText>
      )}
      <Row wrap>
        {balancePaise > 0 && (
          <Chip
            testID="remind"
            narrow
            icon={roomForIcons && 'notifications-outline'}
            label={t('remind.title')}
            disabled={!complete}
            onPress={() => setReminding(true)}
          />
        )}
        <Chip
          testID="statement"
          narrow
          icon={roomForIcons && 'document-text-outline'}
          label={t('statementPage.title')}
          disabled={!complete}
          onPress={onStatement}
        />
      </Row>
      {reminding && <RemindSheet customer={customer} onClose={() => setReminding(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: space.lg,
    marginVertical: space.md,
    paddingTop: space.sm,
    paddingBottom: 6,
  },
});
