import { createStore, del, delMany, promisifyRequest, setMany } from 'idb-keyval'

// AsyncStorage is localStorage in a browser, whose 5 MB would not hold a large collection.
const store = createStore('tablemates', 'device')

const keysUnder = prefix => IDBKeyRange.bound(prefix, `${prefix}\uffff`)

export default {
  read(prefix) {
    return store('readonly', async table => {
      const requests = [table.getAllKeys(keysUnder(prefix)), table.getAll(keysUnder(prefix))]
      const [keys, values] = await Promise.all(requests.map(promisifyRequest))
      return keys.map((key, index) => [key, JSON.parse(values[index])])
    })
  },

  write: pairs =>
    setMany(
      pairs.map(([key, value]) => [key, JSON.stringify(value)]),
      store,
    ),

  remove: keys => delMany(keys, store),

  clear: prefix => del(keysUnder(prefix), store),
}
