import { MAX_PULL_ITEMS } from '@kirana/core/limits';
import { parentsOf } from '@kirana/core/records';
import {
  deleteRecords,
  firstStamps,
  insertRecords,
  locateRecords,
  recordsBetween,
  recordsById,
} from '../models/recordQueries.js';
import {
  findShop,
  lockShop,
  readCounters,
  updateStamp,
  writeCounter,
} from '../models/shopQueries.js';
import { Refusal } from '../utils/refusal.js';
import { emptyPage, lastStampOfPage, pageOf, readSince, weightOf } from './pullRules.js';
import { nextStamp, planPush, readPush } from './pushRules.js';

function byKind(list) {
  const groups = new Map();
  for (const member of list) {
    if (!groups.has(member.kind)) groups.set(member.kind, []);
    groups.get(member.kind).push(member);
  }
  return groups;
}

function existing(shop) {
  if (!shop) throw new Refusal('shop_missing');
  return shop;
}

/** What the shop holds of the items' ids and parents. Only the records to compare with are read. */
async function loadHeld(sql, shopId, items) {
  const readable = items.filter((item) => item.record);
  const held = new Map();
  if (readable.length === 0) return held;

  const ids = readable.map((item) => item.id);
  const parents = readable.flatMap(({ kind, record }) => parentsOf(kind, record));
  const parentIds = (kind) => parents.filter(([of]) => of === kind).map(([, id]) => id);
  // A pushed id is looked for in every table, since no two records of a shop may share one.
  const found = await locateRecords(sql, shopId, (kind) => [...ids, ...new Set(parentIds(kind))]);
  for (const { kind, id } of found) held.set(id, { kind });

  const compared = new Set([...ids, ...parentIds('ledgerEntries')]);
  for (const [kind, group] of byKind(found.filter(({ id }) => compared.has(id)))) {
    const records = await recordsById(
      sql,
      shopId,
      kind,
      group.map(({ id }) => id),
    );
    for (const record of records) held.set(record.id, { kind, record });
  }
  return held;
}

async function storeChanges(sql, shopId, changes, stamp) {
  for (const [kind, group] of byKind(changes)) {
    // Not an upsert: MySQL's would overwrite another bill if two ever had the same number.
    const replacedIds = group.filter(({ isNew }) => !isNew).map(({ record }) => record.id);
    if (replacedIds.length > 0) await deleteRecords(sql, shopId, kind, replacedIds);
    const weighed = group.map(({ record }) => ({ record, weight: weightOf(record) }));
    await insertRecords(sql, shopId, kind, stamp, weighed);
  }
  await updateStamp(sql, shopId, stamp);
}

export function createSyncService({ db }) {
  function push(shopId, body) {
    const items = readPush(body);
    const hasBills = items.some(({ kind }) => kind === 'bills');
    return db.write(async ({ sql }) => {
      const shop = existing(await lockShop(sql, shopId));
      const { answer, changes, advanced } = planPush(items, {
        held: await loadHeld(sql, shopId, items),
        prefix: shop.profile.invoicePrefix,
        counters: hasBills ? await readCounters(sql, shopId) : new Map(),
      });
      if (changes.length > 0) {
        await storeChanges(sql, shopId, changes, nextStamp(shop.stamp, Date.now()));
      }
      for (const [fy, lastSeq] of advanced) await writeCounter(sql, shopId, fy, lastSeq);
      return answer;
    });
  }

  function pull(shopId, since) {
    const after = readSince(since);
    return db.read(async (sql) => {
      // Pushes commit in the order of their stamps, so all up to this one can be read in full.
      const shop = existing(await findShop(sql, shopId));
      if (shop.stamp <= after) return emptyPage(shop, since);

      const weights = await firstStamps(
        sql,
        shopId,
        { after, upTo: shop.stamp },
        MAX_PULL_ITEMS + 1,
      );
      if (weights.length === 0) return emptyPage(shop, since);

      const end = lastStampOfPage(weights);
      const records = {};
      for (const kind of byKind(weights.filter(({ stamp }) => stamp <= end)).keys()) {
        records[kind] = await recordsBetween(sql, shopId, kind, { after, upTo: end });
      }
      // Read again: a record changed meanwhile has left this page, so there is more to come.
      return pageOf(existing(await findShop(sql, shopId)), records, end);
    });
  }

  return { push, pull };
}
