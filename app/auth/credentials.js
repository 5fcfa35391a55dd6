const KEY = 'tablemates.credentials'

/** Keeps the signed-in `{token, user}` in the device's secure storage. */
export function credentialsIn(secrets) {
  return {
    read: async () => JSON.parse(await secrets.read(KEY)),
    write: credentials => secrets.write(KEY, JSON.stringify(credentials)),
    remove: () => secrets.remove(KEY),
  }
}
