import { newerRecord } from '@kirana/core/merge';
import { insertShop, lockShop, updateProfile } from '../models/shopQueries.js';
import { Refusal } from '../utils/refusal.js';

async function keepNewer(sql, shopId, held, profile) {
  const newer = newerRecord(held.profile, profile);
  if (newer !== held.profile) await updateProfile(sql, shopId, newer);
  return newer;
}

export function createShopService({ db }) {
  const create = (shopId, profile) =>
    db.write(async ({ sql }) => {
      const held = await lockShop(sql, shopId);
      if (held) return { isNew: false, stored: await keepNewer(sql, shopId, held, profile) };
      await insertShop(sql, shopId, { stamp: Date.now(), profile });
      return { isNew: true, stored: profile };
    });

  const update = (shopId, profile) =>
    db.write(async ({ sql }) => {
      const held = await lockShop(sql, shopId);
      if (!held) throw new Refusal('shop_missing');
      return keepNewer(sql, shopId, held, profile);
    });

  return { create, update };
}
