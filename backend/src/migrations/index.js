import { SequelizeStorage, Umzug } from 'umzug';
import * as firstTables from './001-firstTables.js';

const MIGRATIONS = [{ name: '001-firstTables', up: firstTables.up }];

export const migrate = ({ sequelize, alone }) =>
  alone(() =>
    new Umzug({
      migrations: MIGRATIONS,
      context: sequelize.getQueryInterface(),
      storage: new SequelizeStorage({ sequelize, tableName: 'migrations' }),
    }).up(),
  );
