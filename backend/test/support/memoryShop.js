import { MAX_PUSH_BYTES } from '@kirana/core/limits';
import { newerRecord } from '@kirana/core/merge';
import { RECORD_KINDS, shopSchema } from '@kirana/core/records';
import {
  emptyPage,
  lastStampOfPage,
  pageOf,
  readSince,
  weightOf,
} from '../../src/services/pullRules.js';
import { nextStamp, planPush, readPush } from '../../src/services/pushRules.js';
import { parseOrRefuse, Refusal } from '../../src/utils/refusal.js';

/** One shop's side of the server, with its own rules and a Map in place of the database. */
export function createMemoryShop(now) {
  let shop = null;
  // Kept in the order of their stamps.
  const held = new Map();
  const counters = new Map();

  function demandShop() {
    if (!shop) throw new Refusal('shop_missing');
  }

  function updateShop(sent) {
    const profile = parseOrRefuse(shopSchema, sent);
    demandShop();
    shop.profile = newerRecord(shop.profile, profile);
    return shop.profile;
  }

  function createShop(sent) {
    shop ??= { profile: parseOrRefuse(shopSchema, sent), stamp: now() };
    return updateShop(sent);
  }

  function push(body) {
    if (Buffer.byteLength(JSON.stringify(body)) > MAX_PUSH_BYTES) throw new Refusal('too_large');
    const items = readPush(body);
    demandShop();
    const prefix = shop.profile.invoicePrefix;
    const { answer, changes, advanced } = planPush(items, { held, prefix, counters });
    if (changes.length > 0) shop.stamp = nextStamp(shop.stamp, now());
    for (const { kind, record } of changes) {
      held.delete(record.id);
      held.set(record.id, { kind, record, stamp: shop.stamp, weight: weightOf(record) });
    }
    for (const [fy, lastSeq] of advanced) counters.set(fy, lastSeq);
    return answer;
  }

  function pull(since) {
    const after = readSince(since ?? undefined);
    demandShop();
    const newer = [...held.values()].filter(({ stamp }) => stamp > after);
    if (newer.length === 0) return emptyPage(shop, since);
    const end = lastStampOfPage(newer);
    const records = Object.fromEntries(RECORD_KINDS.map((kind) => [kind, []]));
    for (const { kind, record, stamp } of newer) if (stamp <= end) records[kind].push(record);
    return pageOf(shop, records, end);
  }

  return { createShop, updateShop, push, pull };
}
