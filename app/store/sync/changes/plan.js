import { weekStartOf } from '../../../../domain/weeks'
import { editWeek, ownIdOf, withCopy } from './edits'

function findEntry(state, id) {
  for (const week of state.weeks.values()) {
    const entry = week.entries.find(planned => planned.id === id)
    if (entry) return entry
  }
  return null
}

function withEntry(state, entry) {
  return editWeek(state, weekStartOf(entry.date), ({ entries }) => ({ entries: [...entries, entry] }))
}

function withoutEntry(state, entry) {
  return editWeek(state, weekStartOf(entry.date), ({ entries }) => ({
    entries: entries.filter(planned => planned !== entry),
  }))
}

export default {
  addEntry: {
    failed: "Couldn't add that to your plan",
    apply(state, { entry, target, changedAt }) {
      if (findEntry(state, entry.id)) return state
      const planned = { ...entry, userId: state.user.id, recipeId: ownIdOf(target), createdAt: changedAt }
      return withEntry(withCopy(state, target), planned)
    },
    send: (client, { entry, target }) =>
      client.post('/plan', { ...entry, recipeId: target.recipeId, copyId: target.copy?.id }),
  },

  changeEntry: {
    failed: "Couldn't change that meal",
    apply(state, { id, fields }) {
      const entry = findEntry(state, id)
      return entry ? withEntry(withoutEntry(state, entry), { ...entry, ...fields }) : state
    },
    send: (client, { id, fields }) => client.patch(`/plan/${id}`, fields),
  },

  removeEntry: {
    failed: "Couldn't remove that meal",
    isRemoval: true,
    apply(state, { id }) {
      const entry = findEntry(state, id)
      return entry ? withoutEntry(state, entry) : state
    },
    send: (client, { id }) => client.delete(`/plan/${id}`),
  },
}
