import { internationalNumber, whatsAppLink } from '@kirana/core/reminderLinks';
import { Linking } from 'react-native';

// Each opens another app with the number and text filled in, and rejects if the phone has none.

export const callNumber = (phone) => Linking.openURL(`tel:${internationalNumber(phone)}`);

export const openWhatsApp = (phone, text) => Linking.openURL(whatsAppLink(phone, text));

export { openSms } from './contactSms';
