/**
 * Turns events, newest first, into cards: `{id, actor, events, isBatch}`. A friend's batch is one card, and so is a run
 * of things that a friend did with one recipe. A card stands where its newest event did.
 */
export function foldEvents(events) {
  const cards = []
  const batches = new Map()

  for (const event of events) {
    const batchKey = event.batchId && `${event.actor.id} ${event.batchId}`
    const last = cards.at(-1)
    const card = batchKey ? batches.get(batchKey) : last && continuesRun(last, event) && last
    if (card) {
      card.events.push(event)
      continue
    }

    cards.push({ id: event.id, actor: event.actor, events: [event] })
    if (batchKey) batches.set(batchKey, cards.at(-1))
  }

  return cards.map(card => ({
    ...card,
    isBatch: card.events.some(({ recipe }) => recipe.id !== card.events[0].recipe.id),
  }))
}

function continuesRun({ events: [newest] }, event) {
  return !newest.batchId && newest.recipe.id === event.recipe.id
}
