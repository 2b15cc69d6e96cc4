import assert from 'node:assert/strict';
import { it } from 'node:test';
import { smsLink, whatsAppLink } from '../src/reminderLinks.js';
import { TEXT_STAYS_TEXT } from './support/texts.js';

for (const text of [...TEXT_STAYS_TEXT, '₹1,200 #2?&text=x\nधन्यवाद']) {
  it(`carries ${JSON.stringify(text)} whole to WhatsApp and SMS`, () => {
    const whatsApp = new URL(whatsAppLink('9876543210', text));
    assert.equal(whatsApp.origin + whatsApp.pathname, 'https://wa.me/919876543210');
    assert.deepEqual([...whatsApp.searchParams], [['text', text]]);

    const sms = new URL(smsLink('9876543210', text));
    assert.equal(sms.protocol + sms.pathname, 'sms:+919876543210');
    assert.deepEqual([...sms.searchParams], [['body', text]]);
  });
}
