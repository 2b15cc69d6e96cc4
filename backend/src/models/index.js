import { DataTypes } from 'sequelize';

const { BIGINT, INTEGER, STRING } = DataTypes;

export function defineModels(sequelize) {
  const define = (tableName, columns) =>
    sequelize.define(tableName, columns, { tableName, timestamps: false });
  const key = () => ({ type: STRING, primaryKey: true });
  return {
    // A deleted account has no phone. Its id stays for good, so that its phones can be told.
    Account: define('accounts', { id: key(), phone: STRING }),
    Session: define('sessions', { accountId: key(), tokenHash: key(), lastUsedAt: BIGINT }),
    SignInCode: define('sign_in_codes', {
      phoneHash: key(),
      codeHash: STRING,
      wrongTries: INTEGER,
      sentAt: BIGINT,
      earlierSends: STRING,
    }),
  };
}
