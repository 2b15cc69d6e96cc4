import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header } from '../../components/navigation/Header';
import { AppText } from '../../components/ui/AppText';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useBookStore } from '../../stores/bookStore';
import { colors, space } from '../../theme';
import { RejectedCard } from './RejectedCard';

const Gap = () => <View style={styles.gap} />;

export function RejectedScreen({ navigation }) {
  const { t } = useTranslation();
  const rejected = useBookStore((state) => state.rejected);
  return (
    <Screen header={<Header title={t('rejected.title')} onBack={() => navigation.goBack()} />}>
      {rejected.length === 0 ? (
        <EmptyState
          icon="checkmark-circle-outline"
          tone="success"
          title={t('rejected.none')}
          hint={t('rejected.noneHint')}
        />
      ) : (
        <FlashList
          data={rejected}
          keyExtractor={({ actionId }) => String(actionId)}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <AppText variant="small" color={colors.label} style={styles.about}>
              {t('rejected.about')}
            </AppText>
          }
          ItemSeparatorComponent={Gap}
          renderItem={({ item }) => <RejectedCard key={item.actionId} rejection={item} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg },
  about: { marginBottom: space.md },
  gap: { height: space.md },
});
