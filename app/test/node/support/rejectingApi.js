/** Spoils the records of these ids on their way, so that the server's own rules reject them. */
export function spoil(changes, ids) {
  const spoiled = (record) =>
    ids.has(record.id) ? { ...record, updatedAt: 'never', at: 'never' } : record;
  return Object.fromEntries(
    Object.entries(changes).map(([kind, records]) => [kind, records.map(spoiled)]),
  );
}

/** An API whose server rejects the records whose ids are in its `rejects`. */
export function rejectingApi(api) {
  const rejects = new Set();
  return { ...api, rejects, push: (changes) => api.push(spoil(changes, rejects)) };
}
