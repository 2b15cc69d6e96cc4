import { smsLink } from '@kirana/core/reminderLinks';
import { Linking } from 'react-native';

export const openSms = (phone, text) => Linking.openURL(smsLink(phone, text));
