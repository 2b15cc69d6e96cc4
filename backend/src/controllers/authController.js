import { typedField } from '@kirana/core/fields';
import { parseMobile } from '@kirana/core/mobile';
import { plainDigits } from '@kirana/core/text';
import * as z from 'zod/mini';
import { parseOrRefuse } from '../utils/refusal.js';

function parseCode(typed) {
  const value = plainDigits(typed).replace(/[\s-]/g, '');
  return /^\d{6}$/.test(value) ? { value } : { error: 'a code has six digits' };
}

const requestSchema = z.object({ phone: typedField(parseMobile) });
const verifySchema = z.extend(requestSchema, { code: typedField(parseCode) });
const refreshSchema = z.object({ refreshToken: z.string() });
const signOutSchema = z.extend(refreshSchema, { others: z.nullish(z.boolean()) });

export const authController = ({ accounts, codes, sessions }) => ({
  async requestCode(req, res) {
    const { phone } = parseOrRefuse(requestSchema, req.body);
    res.json(await codes.send(phone));
  },
  async verifyCode(req, res) {
    const { phone, code } = parseOrRefuse(verifySchema, req.body);
    res.json(await accounts.signIn(phone, code));
  },
  async refresh(req, res) {
    const { refreshToken } = parseOrRefuse(refreshSchema, req.body);
    res.json(await sessions.refresh(refreshToken));
  },
  async signOut(req, res) {
    const { refreshToken, others } = parseOrRefuse(signOutSchema, req.body);
    await sessions.signOut(refreshToken, { others });
    res.status(204).end();
  },
});
