import { toStamp } from '@kirana/core/dates';
import { MAX_PULL_ITEMS } from '@kirana/core/limits';
import { RECORD_KINDS } from '@kirana/core/records';
import * as z from 'zod/mini';
import { Refusal } from '../utils/refusal.js';

// How a pull is cut into pages, with no I/O. The server and its in-memory stand-in both decide here.

const sinceSchema = z.iso.datetime({ offset: true });

/** The stamp, in milliseconds, after which a pull begins. */
export function readSince(since) {
  if (since === undefined) return Number.MIN_SAFE_INTEGER;
  if (sinceSchema.safeParse(since).success) return Date.parse(since);
  throw new Refusal('invalid', { message: 'since must be the cursor of an earlier pull.' });
}

/** A bill weighs as much as its lines, so that a page of long bills still fits a slow connection. */
export const weightOf = (record) => record.lines?.length ?? 1;

/**
 * The last stamp of a page, from `{ stamp, weight }` in rising order. A page never splits a stamp,
 * and always takes the first: that is one push, which is smaller than a page.
 */
export function lastStampOfPage(weights) {
  let end = weights[0].stamp;
  let total = 0;
  for (const [index, { stamp, weight }] of weights.entries()) {
    total += weight;
    if (total > MAX_PULL_ITEMS) break;
    if (weights[index + 1]?.stamp !== stamp) end = stamp;
  }
  return end;
}

/** A page that holds no records and leaves the cursor where it was. */
export const emptyPage = (shop, since) => ({
  shop: shop.profile,
  ...Object.fromEntries(RECORD_KINDS.map((kind) => [kind, []])),
  cursor: since ?? toStamp(shop.stamp),
  hasMore: false,
});

export const pageOf = (shop, recordsByKind, end) => ({
  ...emptyPage(shop, toStamp(end)),
  ...recordsByKind,
  hasMore: end < shop.stamp,
});
