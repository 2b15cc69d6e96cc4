import { internationalNumber } from '@kirana/core/reminderLinks';
import { sendSMSAsync } from 'expo-sms';

export const openSms = (phone, text) => sendSMSAsync(internationalNumber(phone), text);
