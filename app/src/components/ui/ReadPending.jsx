import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { errorText } from '../../i18n/format';
import { colors, space } from '../../theme';
import { EmptyState } from './EmptyState';

/** Stands in for what `useRead` has not given yet: a spinner, or its error with Retry. */
export function ReadPending({ error, retry }) {
  const { t } = useTranslation();
  if (!error) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.couldNotOpen')}
      hint={errorText(error, t)}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.xl } });
