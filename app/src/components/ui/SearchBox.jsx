import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, space, TOUCH_SIZE } from '../../theme';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

export function SearchBox({ value, onChangeText, placeholder, ...props }) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      color={colors.muted}
      label={t('common.clearSearch')}
      style={styles.clear}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <TextField
      icon="search"
      spokenLabel={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={value ? clearButton : null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clear: { marginRight: -space.md, marginVertical: -1, height: TOUCH_SIZE },
});
