import { derivedId } from './ids.js';

// A move deletes a line and adds one to another customer. An entry has no field to link the two, so
// each half's id ends with the last group of the id of the customer at the other end.

const TAIL_START = 24;

const tailOf = (id) => id.slice(TAIL_START);
const pointingAt = (id, customerId) => id.slice(0, TAIL_START) + tailOf(customerId);

const otherEndOf = (version, customers) =>
  customers.find(({ id }) => id !== version.customerId && id.endsWith(tailOf(version.id)));

/**
 * The ids for moving `line`, given a new `id`. Two phones that move one line to one customer give
 * the addition the same id, so it is counted once. Moving again after an undo gives another.
 */
export function idsOfMove(line, toCustomerId, id) {
  const timesDeleted = line.earlier.filter((version) => version.deleted).length;
  const additionId = derivedId(line.id, `move/${timesDeleted}/${toCustomerId}`);
  return {
    removalId: pointingAt(id, toCustomerId),
    additionId: pointingAt(additionId, line.current.customerId),
  };
}

/** Undoing a move takes the addition back to the customer of `removal`. */
export const removalIdOfUndo = (removal, id) => pointingAt(id, removal.customerId);

/** The customer to whom this version's deletion moved its line, if it did. */
export const movedTo = (version, customers) =>
  version.deleted ? otherEndOf(version, customers) : undefined;

/** The customer from whom this original was moved. It keeps the time it was first written. */
export const movedFrom = (version, customers) =>
  !version.revises && version.updatedAt > version.createdAt
    ? otherEndOf(version, customers)
    : undefined;

/** A line's latest move as `{ way, customer }`: 'to', 'from', or 'back' if it left and returned. */
export function lastMoveOf({ current, earlier }, customers) {
  for (const version of [...earlier, current].reverse()) {
    const to = movedTo(version, customers);
    if (to) return { way: version === current ? 'to' : 'back', customer: to };
    const from = movedFrom(version, customers);
    if (from) return { way: 'from', customer: from };
  }
  return null;
}
