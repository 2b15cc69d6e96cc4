import { standingOf } from '@kirana/core/ledger';

export const TONE_OF_TYPE = { credit: 'danger', payment: 'success' };

const TONE_OF_STANDING = { owes: 'danger', advance: 'success', settled: 'neutral' };

export const toneOfBalance = (paise) => TONE_OF_STANDING[standingOf(paise)];
