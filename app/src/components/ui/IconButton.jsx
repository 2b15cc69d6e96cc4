import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, color, style, ...props }) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
