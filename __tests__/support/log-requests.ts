/** Sends `log` as a phone does: every repetition has the same idempotency key. */
export function postLog(api, log) {
  return api.post('/v1/dive-logs').set('Idempotency-Key', log.id).send(log);
}

/** Returns the ids on the first page of changes, in the order of their last write. */
export async function listLogIds(api) {
  const { body } = await api.get('/v1/changes').expect(200);
  return body.items
    .filter(({ type }) => type === 'diveLog')
    .map(({ id }) => id);
}
