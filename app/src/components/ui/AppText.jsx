import { Text } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { colors } from '../../theme';
import { textStylesOf } from '../../theme/textStyles';

/** All text in the app. `language` is for text that is not in the current one. */
export function AppText({
  variant = 'body',
  color = colors.text,
  strong = false,
  align,
  language,
  style,
  ...props
}) {
  const currentLanguage = useLanguage();
  const textStyles = textStylesOf(language ?? currentLanguage);
  return (
    <Text
      maxFontSizeMultiplier={1.5}
      style={[textStyles[variant], strong && textStyles.strong, { color, textAlign: align }, style]}
      {...props}
    />
  );
}
