import collectionChanges from './collections'
import listChanges from './list'
import planChanges from './plan'
import recipeChanges from './recipes'

/**
 * Every change that can wait in the queue, by the kind under which it is stored.
 *
 * apply(state, change)  the next state; harmless on a state that already holds the change
 * send(client, change)  the same change made on the server; harmless when repeated
 * failed                how the message starts if the server refuses
 * isRemoval             true if "no such thing" means that it is done
 */
export const CHANGES = { ...recipeChanges, ...collectionChanges, ...planChanges, ...listChanges }
