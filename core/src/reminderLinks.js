const INDIA = '91';

export const internationalNumber = (phone) => `+${INDIA}${phone}`;

export const whatsAppLink = (phone, text) =>
  `https://wa.me/${INDIA}${phone}?text=${encodeURIComponent(text)}`;

export const smsLink = (phone, text) =>
  `sms:${internationalNumber(phone)}?body=${encodeURIComponent(text)}`;
