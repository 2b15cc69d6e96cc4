import { logFailure, logger } from '../utils/logger.js';
import { Refusal } from '../utils/refusal.js';

// The app gives up after 10 s, and the refusal must reach it before then.
const GATEWAY_TIMEOUT_MS = 6_000;

// Operators in India deliver only text that matches a registered template: see docs/server.md.
const smsText = (code) =>
  `${code} is your Kirana Shop Ledger sign-in code. It works for 5 minutes. Do not share it.`;

export const printCode = (phone, code) => console.log(`Sign-in code for ${phone}: ${code}`);

/** Sends codes through a Kannel `sendsms` address, which holds its own fixed parameters. */
export const sendThroughGateway = (gatewayUrl) => async (phone, code) => {
  const url = new URL(gatewayUrl);
  url.searchParams.set('to', `+91${phone}`);
  url.searchParams.set('text', smsText(code));
  try {
    const signal = AbortSignal.timeout(GATEWAY_TIMEOUT_MS);
    const response = await fetch(url, { signal, redirect: 'manual' });
    await response.body?.cancel();
    if (response.ok) return;
    logger.error('The SMS gateway refused a message', { status: response.status });
  } catch (error) {
    logFailure('The SMS gateway did not answer', error);
  }
  throw new Refusal('sms_failed');
};
