import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  dayInIndia,
  daysBetween,
  financialYear,
  monthGrid,
  monthRange,
  shiftDay,
  stampAfter,
  startOfDayStamp,
  timeInIndia,
} from '../src/dates.js';

// São Paulo skipped the midnight of 4 November 2018.
for (const zone of ['Asia/Kolkata', 'America/Sao_Paulo', 'Pacific/Kiritimati']) {
  test(`a day is a day in India on a phone set to ${zone}`, () => {
    process.env.TZ = zone;
    for (const [at, day, fy] of [
      ['2027-03-31T18:29:59.999Z', '2027-03-31', '2026-27'],
      ['2027-03-31T18:30:00.000Z', '2027-04-01', '2027-28'],
    ]) {
      assert.deepEqual([dayInIndia(at), financialYear(at)], [day, fy]);
    }
    assert.equal(startOfDayStamp('2027-04-01'), '2027-03-31T18:30:00.000Z');
    assert.deepEqual(timeInIndia('2027-01-06T14:12:00.000Z'), { hours: 19, minutes: 42 });
    assert.equal(shiftDay('2018-11-05', -1), '2018-11-04');
    assert.equal(daysBetween('2018-11-03', '2018-11-05'), 2);
    assert.equal(daysBetween('2026-11-15', '2027-01-06'), 52);
    assert.deepEqual(monthRange('2028-03-31', -1), { from: '2028-02-01', to: '2028-02-29' });
  });
}

test('a change is stamped after what it replaces, whatever the clock says', () => {
  const now = Date.parse('2027-01-06T10:00:00.000Z');
  assert.equal(stampAfter(undefined, now), '2027-01-06T10:00:00.000Z');
  assert.equal(stampAfter('2026-01-01T00:00:00.000Z', now), '2027-01-06T10:00:00.000Z');
  assert.equal(stampAfter('2028-01-01T00:00:00.000Z', now), '2028-01-01T00:00:00.001Z');
});

test('a month is laid out in weeks from Sunday', () => {
  const weeks = monthGrid('2027-01-20');
  assert.deepEqual(weeks[0], [null, null, null, null, null, '2027-01-01', '2027-01-02']);
  assert.deepEqual(weeks[5], ['2027-01-31', null, null, null, null, null, null]);
  assert.equal(monthGrid('2026-02-01').length, 4);
});
