import AsyncStorage from '@react-native-async-storage/async-storage'

// multiGet compares every key with every other, so it is given a few at a time.
const KEYS_AT_ONCE = 200

async function keysUnder(prefix) {
  return (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix))
}

export default {
  /** Every `[key, value]` whose key starts with the prefix. */
  async read(prefix) {
    const keys = await keysUnder(prefix)
    const pairs = []
    while (keys.length > 0) pairs.push(...(await AsyncStorage.multiGet(keys.splice(0, KEYS_AT_ONCE))))
    return pairs.map(([key, json]) => [key, JSON.parse(json)])
  },

  async write(pairs) {
    await AsyncStorage.multiSet(pairs.map(([key, value]) => [key, JSON.stringify(value)]))
  },

  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys)
  },

  async clear(prefix) {
    await this.remove(await keysUnder(prefix))
  },
}
