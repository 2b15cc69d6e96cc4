import { previousValues } from '@kirana/core/entries';
import { formatRupees } from '@kirana/core/money';
import { lastMoveOf } from '@kirana/core/moves';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { Row } from '../../../components/ui/Row';
import { formatDayBriefly } from '../../../i18n/format';
import { useBookStore } from '../../../stores/bookStore';
import { space } from '../../../theme';
import { useBillLabel } from '../useBillLabel';

/** "Edited · was Gave ₹500, 3 Jan": only what the last edit changed. */
function editText({ type, amountPaise, date }, t, today) {
  const was = [
    amountPaise && t(`entry.did.${type}`, { amount: formatRupees(amountPaise) }),
    date && formatDayBriefly(date, t, today),
  ].filter(Boolean);
  return was.length > 0 ? t('entry.editedFrom', { was: was.join(', ') }) : t('entry.event.edited');
}

function BillBadge({ entry }) {
  return (
    <Badge testID="entry-bill" tone="primary" icon="receipt-outline" label={useBillLabel(entry)} />
  );
}

/** What else is to be known of a line: its bill, its changes, and whether the server has it. */
export function EntryMarks({ line, today }) {
  const { t } = useTranslation();
  const { id, billId, deleted } = line.current;
  const rejected = useBookStore((state) => state.rejectedIds.has(id));
  const unsent = useBookStore((state) => state.unsentIds.has(id));
  const moved = useBookStore((state) => {
    const move = lastMoveOf(line, state.customers);
    return move && t(`entry.moved.${move.way}`, { name: move.customer.name });
  });
  const previous = previousValues(line);

  const badges = [
    deleted && {
      testID: 'entry-deleted',
      label: t(billId ? 'entry.billCancelled' : 'entry.event.deleted'),
    },
    moved && { testID: 'entry-moved', icon: 'swap-horizontal', label: moved },
    previous && { testID: 'entry-edited', icon: 'pencil', label: editText(previous, t, today) },
    rejected && {
      testID: 'entry-rejected',
      tone: 'danger',
      icon: 'alert-circle',
      label: t('common.rejected'),
    },
    unsent &&
      !rejected && {
        testID: 'entry-unsent',
        icon: 'cloud-upload-outline',
        label: t('common.unsent'),
      },
  ].filter(Boolean);

  if (!billId && badges.length === 0) return null;
  return (
    <Row wrap gap={space.xs} style={styles.marks}>
      {billId && <BillBadge entry={line.current} />}
      {badges.map((badge) => (
        <Badge key={badge.testID} {...badge} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ marks: { rowGap: space.xs, marginTop: 2 } });
