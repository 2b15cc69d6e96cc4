import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Header } from '../../components/navigation/Header';
import { AppText } from '../../components/ui/AppText';
import { CardList } from '../../components/ui/CardList';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useBookStore } from '../../stores/bookStore';
import { colors, space } from '../../theme';
import { RejectedCard } from './RejectedCard';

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
        <CardList
          data={rejected}
          keyExtractor={({ actionId }) => String(actionId)}
          ListHeaderComponent={
            <AppText variant="small" color={colors.label} style={styles.about}>
              {t('rejected.about')}
            </AppText>
          }
          renderItem={({ item }) => <RejectedCard key={item.actionId} rejection={item} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: { marginVertical: space.sm },
});
