// A browser has no keychain. The server's content policy keeps foreign scripts away from this origin.
export default {
  read: async key => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async key => localStorage.removeItem(key),
}
