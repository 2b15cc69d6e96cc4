import { fireEvent, screen, within } from '@testing-library/react-native';
import { otherPhone, press, relay, restart, type, untilGone, untilSynced } from './support/app';
import { addProduct, sell, SUGAR } from './support/counter';
import { balances, giveCredit } from './support/records';
import { shopWithRamesh, untilStatusIs } from './support/syncSteps';

/** Spoils every record of a kind on its way, so that the real server refuses it. */
const spoiling =
  (kind) =>
  ({ body }) =>
    body?.[kind] && {
      body: { ...body, [kind]: body[kind].map((record) => ({ ...record, updatedAt: 'never' })) },
    };

describe('an entry that the server rejects', () => {
  // Spoils ₹500 entries on their way, so that the real server refuses them.
  function spoilEntries({ body }) {
    const ledgerEntries = body?.ledgerEntries?.map((entry) =>
      entry.amountPaise === 50000 ? { ...entry, date: '2026-02-31' } : entry,
    );
    return ledgerEntries && { body: { ...body, ledgerEntries } };
  }

  async function seeRejectedCredit() {
    const { number, ramesh } = await shopWithRamesh();
    relay.fault = spoilEntries;
    await giveCredit(ramesh, 500);
    await giveCredit(ramesh, 20);
    await untilStatusIs(/1 not accepted/);
    await press('sync-review');
    const other = await otherPhone(number);
    const onServer = async () =>
      (await other.pull()).ledgerEntries.map((entry) => entry.amountPaise / 100).sort();
    return { onServer, row: await screen.findByTestId('rejected-row') };
  }

  test('blocks nothing, still counts, and is listed in the owner’s language after a restart', async () => {
    const { onServer, row } = await seeRejectedCredit();
    expect(row).toHaveTextContent(/Gave credit₹500Ramesh · .*The server found a wrong value/);
    expect(await onServer()).toEqual([20]);
    expect(balances()).toEqual({ Ramesh: 520 });

    await restart();
    await press('tab-settings');
    await press('language-hi');
    await press('sync-review');
    const hindiRow = within(await screen.findByTestId('rejected-row'));
    expect(await hindiRow.findByText(/सर्वर को इसमें कुछ गलत मिला/)).toBeVisible();
  });

  test('can be retried', async () => {
    const { onServer } = await seeRejectedCredit();
    relay.fault = null;
    await press('rejected-retry');
    await untilSynced();

    expect(screen.getByText('Nothing to correct')).toBeVisible();
    expect(await onServer()).toEqual([20, 500]);
  });

  test('is corrected on its customer’s page, and then counts once', async () => {
    const { onServer } = await seeRejectedCredit();
    await press('rejected-correct');
    fireEvent.press(await screen.findByTestId('entry-rejected'));
    await press('key-erase');
    await press('key-4');
    await press('entry-save');
    await untilGone('entry-sheet');
    await untilSynced();

    expect(await onServer()).toEqual([20, 504]);
    expect(balances()).toEqual({ Ramesh: 524 });
  });

  test('is discarded only after a question', async () => {
    await seeRejectedCredit();
    await press('rejected-discard');
    await press('confirm-no');
    expect(balances()).toEqual({ Ramesh: 520 });

    await press('rejected-discard');
    await press('confirm-yes');
    await screen.findByText('Nothing to correct');
    expect(balances()).toEqual({ Ramesh: 20 });
  });
});

test('a rejected shop profile is corrected from the list', async () => {
  const { number } = await shopWithRamesh();
  relay.fault = ({ method, body }) => method === 'PUT' && { body: { ...body, stateCode: '00' } };
  await press('language-hi');
  await press('sync-review');
  relay.fault = null;
  await press('rejected-correct');
  await type('shop-name', 'गुप्ता स्टोर');
  await press('shop-save');
  await untilGone('rejected-row');
  await untilSynced();

  const { shop } = await (await otherPhone(number)).pull();
  expect(shop).toMatchObject({ name: 'गुप्ता स्टोर', language: 'hi' });
});

test('a rejected product is corrected on its form, and its opening stock follows', async () => {
  const { number } = await shopWithRamesh();
  relay.fault = spoiling('products');
  await addProduct(SUGAR);
  await press('tab-settings');
  await press('sync-review');
  await within(await screen.findByTestId('rejected-row')).findByText('Sugar');
  relay.fault = null;
  await press('rejected-correct');
  await type('product-name', 'Fine sugar');
  await press('product-save');
  await untilSynced();

  expect(await (await otherPhone(number)).pull()).toMatchObject({
    products: [{ name: 'Fine sugar' }],
    stockMoves: [{ delta: 10 }],
  });
});

test('a rejected bill is one line of the list, and opens from there', async () => {
  await shopWithRamesh();
  await addProduct(SUGAR);
  await untilSynced();
  relay.fault = spoiling('bills');
  await sell('Sugar', '2');
  await press('tab-settings');
  await press('sync-review');
  expect(await screen.findByTestId('rejected-row')).toHaveTextContent(/^Bill₹88/);

  await press('rejected-correct');
  expect(await screen.findByTestId('invoice-total')).toHaveTextContent('₹88.00');
});
