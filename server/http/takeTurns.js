/**
 * Lets in one request on each turn of the event loop. Node accepts one connection a turn, and SQLite answers without
 * ever ending one, so a busy server would otherwise keep newcomers waiting for many seconds.
 */
export function takeTurns(app) {
  const waiting = []

  function admitNext() {
    const admit = waiting.shift()
    if (waiting.length > 0) setImmediate(admitNext)
    admit()
  }

  app.addHook('onRequest', (request, reply, done) => {
    if (waiting.push(done) === 1) setImmediate(admitNext)
  })
}
