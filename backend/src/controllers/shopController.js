import { shopSchema } from '@kirana/core/records';
import { parseOrRefuse } from '../utils/refusal.js';

/** The calls of a signed-in phone. The shop is always that of its token. */
export const shopController = ({ accounts, shops, sync }) => ({
  async create(req, res) {
    const profile = parseOrRefuse(shopSchema, req.body);
    const { isNew, stored } = await shops.create(req.accountId, profile);
    res.status(isNew ? 201 : 200).json(stored);
  },
  async update(req, res) {
    res.json(await shops.update(req.accountId, parseOrRefuse(shopSchema, req.body)));
  },
  async push(req, res) {
    res.json(await sync.push(req.accountId, req.body));
  },
  async pull(req, res) {
    res.json(await sync.pull(req.accountId, req.query.since));
  },
  async deleteAccount(req, res) {
    await accounts.markDeleted(req.accountId);
    res.status(202).json({ success: true });
  },
});
