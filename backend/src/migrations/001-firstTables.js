import { DataTypes } from 'sequelize';

// Times are milliseconds, quantities thousandths and GST rates hundredths of a per cent.
// Every index is part of its CREATE TABLE IF NOT EXISTS, so a run cut short can simply be repeated.

const { BIGINT, BOOLEAN, INTEGER, STRING, TEXT } = DataTypes;
const ID = STRING(36);

const required = (type) => ({ type, allowNull: false });
const key = (type) => ({ ...required(type), primaryKey: true });

const RECORD_TABLES = {
  customers: {
    name: required(STRING(60)),
    phone: STRING(10),
    createdAt: required(BIGINT),
    updatedAt: required(BIGINT),
    deleted: required(BOOLEAN),
  },
  categories: { name: required(STRING(60)), updatedAt: required(BIGINT) },
  products: {
    name: required(STRING(60)),
    categoryId: ID,
    unit: required(STRING(8)),
    hsn: STRING(8),
    gstRatePct: required(INTEGER),
    purchasePricePaise: required(BIGINT),
    salePricePaise: required(BIGINT),
    lowStockAt: required(BIGINT),
    updatedAt: required(BIGINT),
    deleted: required(BOOLEAN),
  },
  bills: {
    fy: required(STRING(7)),
    seq: INTEGER,
    number: STRING(24),
    customerId: ID,
    paymentMode: required(STRING(8)),
    isGst: required(BOOLEAN),
    seller: required(TEXT),
    buyerName: STRING(60),
    buyerAddress: STRING(300),
    buyerStateCode: STRING(2),
    buyerGstin: STRING(15),
    taxablePaise: required(BIGINT),
    cgstPaise: required(BIGINT),
    sgstPaise: required(BIGINT),
    igstPaise: required(BIGINT),
    totalPaise: required(BIGINT),
    status: required(STRING(10)),
    createdAt: required(BIGINT),
    updatedAt: required(BIGINT),
    lines: required('MEDIUMTEXT'),
  },
  ledger_entries: {
    revises: ID,
    customerId: required(ID),
    type: required(STRING(8)),
    amountPaise: required(BIGINT),
    date: required(STRING(10)),
    note: STRING(200),
    billId: ID,
    createdAt: required(BIGINT),
    updatedAt: required(BIGINT),
    deleted: required(BOOLEAN),
  },
  stock_moves: {
    productId: required(ID),
    delta: required(BIGINT),
    reason: required(STRING(8)),
    billId: ID,
    at: required(BIGINT),
  },
};

export async function up({ context: queryInterface }) {
  const createTable = (name, columns, ...uniqueKeys) =>
    queryInterface.createTable(name, columns, {
      charset: 'utf8mb4',
      collate: 'utf8mb4_bin',
      uniqueKeys: Object.fromEntries(
        uniqueKeys.map((fields) => [[name, ...fields].join('_'), { fields, customIndex: true }]),
      ),
    });

  await createTable('accounts', { id: key(ID), phone: STRING(10) }, ['phone']);
  await createTable('sessions', {
    accountId: key(ID),
    tokenHash: key(STRING(64)),
    lastUsedAt: required(BIGINT),
  });
  await createTable('sign_in_codes', {
    phoneHash: key(STRING(64)),
    codeHash: required(STRING(64)),
    wrongTries: required(INTEGER),
    sentAt: required(BIGINT),
    earlierSends: required(STRING(200)),
  });
  await createTable('shops', {
    id: key(ID),
    stamp: required(BIGINT),
    name: required(STRING(60)),
    address: required(STRING(300)),
    stateCode: required(STRING(2)),
    gstin: STRING(15),
    gstRegistered: required(BOOLEAN),
    invoicePrefix: required(STRING(6)),
    language: required(STRING(2)),
    updatedAt: required(BIGINT),
  });
  await createTable('counters', {
    shopId: key(ID),
    fy: key(STRING(7)),
    lastSeq: required(INTEGER),
  });

  for (const [name, columns] of Object.entries(RECORD_TABLES)) {
    await createTable(
      name,
      {
        shopId: key(ID),
        id: key(ID),
        stamp: required(BIGINT),
        weight: required(INTEGER),
        ...columns,
      },
      ['shopId', 'stamp', 'id', 'weight'],
      ...(name === 'bills' ? [['shopId', 'fy', 'seq']] : []),
    );
  }
}
