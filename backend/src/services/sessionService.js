import { createHash, createSecretKey, randomBytes } from 'node:crypto';
import { idSchema } from '@kirana/core/records';
import jwt from 'jsonwebtoken';
import { Op } from 'sequelize';
import { findAccountSession } from '../models/sessionQueries.js';
import { Refusal } from '../utils/refusal.js';

const TOKEN_LIFE_SEC = 60 * 60;
const SESSION_LIFE_MS = 180 * 24 * 60 * 60_000;

// A refresh token begins with its account's id, so that it gets a 410 even after the erasure.
function sessionOf(refreshToken) {
  const [accountId] = refreshToken.split('.');
  if (!idSchema.safeParse(accountId).success) throw new Refusal('unauthorized');
  return { accountId, tokenHash: createHash('sha256').update(refreshToken).digest('hex') };
}

async function isLive(sql, session) {
  const found = await findAccountSession(sql, session);
  if (found?.phone === null) throw new Refusal('account_deleted');
  return Boolean(found?.lastUsedAt) && Date.now() < found.lastUsedAt + SESSION_LIFE_MS;
}

/** A session is one signed-in phone. Its tokens name it, so ending it stops them at once. */
export function createSessionService({ db, secret }) {
  const { Session } = db;
  // Given text, jsonwebtoken first tries to read it as a public key, on every call.
  const key = createSecretKey(Buffer.from(secret));

  const tokenFor = ({ accountId, tokenHash }) =>
    jwt.sign({ sub: accountId, sid: tokenHash }, key, { expiresIn: TOKEN_LIFE_SEC });

  function claimsOf(token) {
    try {
      // The age is checked later, so that a deleted account's old token still gets its 410.
      return jwt.verify(token, key, { algorithms: ['HS256'], ignoreExpiration: true });
    } catch {
      throw new Refusal('unauthorized');
    }
  }

  async function open(accountId, transaction) {
    const refreshToken = `${accountId}.${randomBytes(32).toString('base64url')}`;
    const session = sessionOf(refreshToken);
    await Session.create({ ...session, lastUsedAt: Date.now() }, { transaction });
    return { token: tokenFor(session), refreshToken };
  }

  async function accountIdOf(token) {
    const { sub: accountId, sid: tokenHash, exp } = claimsOf(token);
    const live = await db.read((sql) => isLive(sql, { accountId, tokenHash }));
    if (!live || Date.now() >= exp * 1000) throw new Refusal('unauthorized');
    return accountId;
  }

  function refresh(refreshToken) {
    const session = sessionOf(refreshToken);
    return db.write(async ({ sql, transaction }) => {
      if (!(await isLive(sql, session))) throw new Refusal('unauthorized');
      await Session.update({ lastUsedAt: Date.now() }, { where: session, transaction });
      return { token: tokenFor(session) };
    });
  }

  function signOut(refreshToken, { others }) {
    const session = sessionOf(refreshToken);
    return db.write(async ({ sql, transaction }) => {
      // Signing out twice is harmless, but only a signed-in phone may sign out the others.
      if (!(await isLive(sql, session)) && others) throw new Refusal('unauthorized');
      const tokenHash = { [others ? Op.ne : Op.eq]: session.tokenHash };
      await Session.destroy({ where: { ...session, tokenHash }, transaction });
    });
  }

  const endAll = (accountId, transaction) => Session.destroy({ where: { accountId }, transaction });

  const forgetOld = () =>
    db.write(({ transaction }) => {
      const lastUsedAt = { [Op.lte]: Date.now() - SESSION_LIFE_MS };
      return Session.destroy({ where: { lastUsedAt }, transaction });
    });

  return { open, accountIdOf, refresh, signOut, endAll, forgetOld };
}
