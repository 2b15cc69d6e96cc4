import { toCurrency } from 'n2words/en-IN';
import { rupeesAsDecimal } from './money.js';

/** 10050 → "one hundred rupees and fifty paise", in Indian English whatever the app's language. */
export const amountInWords = (paise) => toCurrency(rupeesAsDecimal(paise));
