import { toStamp } from '@kirana/core/dates';
import { fromThousandths, toThousandths } from '@kirana/core/quantity';

// How each sort of value goes into a column and comes back exactly as it was.
const same = (value) => value;
export const plain = { store: same, load: same };
export const flag = { store: Number, load: Boolean };
export const time = { store: Date.parse, load: toStamp };
export const quantity = { store: toThousandths, load: fromThousandths };
export const percent = { store: (pct) => pct * 100, load: (hundredths) => hundredths / 100 };
export const json = { store: JSON.stringify, load: JSON.parse };

/** From `{ field: sort }`, the columns' names and the conversions of a whole record. */
export function columnsOf(fields) {
  const entries = Object.entries(fields);
  return {
    names: Object.keys(fields),
    toValues: (record) => entries.map(([name, { store }]) => store(record[name])),
    toRecord(row) {
      const record = {};
      for (const [name, { load }] of entries) record[name] = load(row[name]);
      return record;
    },
  };
}
