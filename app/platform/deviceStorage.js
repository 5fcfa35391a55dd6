import AsyncStorage from '@react-native-async-storage/async-storage'

async function keysUnder(prefix) {
  return (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix))
}

export default {
  /** Every `[key, value]` whose key starts with the prefix. */
  async read(prefix) {
    const pairs = await AsyncStorage.multiGet(await keysUnder(prefix))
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
