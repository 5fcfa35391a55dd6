import { makeAutoObservable } from 'mobx'

/** makeAutoObservable with bound methods, for classes that keep what is injected in #private fields. */
export default function makeStore(store, overrides) {
  // Expo compiles #private fields to hidden properties, which MobX would try to take over.
  const hidden = Object.getOwnPropertyNames(store).filter(
    key => !Object.prototype.propertyIsEnumerable.call(store, key),
  )
  makeAutoObservable(
    store,
    { ...Object.fromEntries(hidden.map(key => [key, false])), ...overrides },
    { autoBind: true },
  )
}
