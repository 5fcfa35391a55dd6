import { itemsOf, wordsOfList } from '../lists.js'
import { likeness, shareAmong } from '../page/text.js'
import { cookingShare, usedShare } from './evidence.js'
import { findLabelledLists, findUnlabelledLists } from './ingredientLists.js'
import { hasAmount, hasNumber, isSentence } from './lineKinds.js'
import { findStepLists } from './stepLists.js'
import { isLabelled } from './stretches.js'
import { withSubRecipe } from './subRecipe.js'

// How far each way of finding a list can be trusted.
const TRUST = { heading: 1, name: 0.98, order: 0.5, amounts: 0.4, place: 0.4 }
const NEARBY_LINES = 15
const WORDS_OF_A_FULL_METHOD = 150

/** The ingredient list and the steps that the page shows. What its data states helps to pick among several. */
export function readShown(page, stated) {
  const ingredients = bestIngredients(page, wordsOfList(stated.ingredients))
  const statedMethod = wordsOfList(stated.steps)
  const foods = itemsOf(ingredients?.entries ?? stated.ingredients)
  const steps = best(
    findStepLists(page, ingredients),
    list => rateSteps(list, statedMethod, foods) * nearness(list, ingredients),
  )
  return withSubRecipe(page, { ingredients, steps })
}

function bestIngredients(page, statedWords) {
  const rate = list => rateIngredients(list, statedWords)
  const labelled = findLabelledLists(page)
  const winner = best(labelled, rate)
  if (winner && agreement(winner, statedWords) > 0.8) return winner
  return best([...labelled, ...findUnlabelledLists(page, labelled)], rate)
}

// Several ways of looking usually find the same list, which is rated once.
function best(lists, rate) {
  const byTrust = lists.toSorted((a, b) => TRUST[a.foundBy] - TRUST[b.foundBy])
  const distinct = new Map(byTrust.map(list => [`${list.first} ${list.last} ${itemsOf(list.entries).length}`, list]))
  const rated = [...distinct.values()].map(list => ({ list, rating: rate(list) * TRUST[list.foundBy] }))
  const [winner] = rated.sort((a, b) => b.rating - a.rating || a.list.first - b.list.first)
  return winner?.rating > 0 ? winner.list : null
}

// A rating is a product of factors. Each has a floor, so that no single one rules a list out.
function rateIngredients(list, statedWords) {
  const items = itemsOf(list.entries)
  const distinct = [...new Set(items)]
  const worth = distinct.reduce((sum, text) => sum + worthAsIngredient(text), 0) - (items.length - distinct.length) / 10
  const fitsData = (0.2 + agreement(list, statedWords)) ** 2
  const prominence = (list.isHidden ? 0.8 : 1) * (1 - list.linkShare / 2)
  return Math.max(0.01, worth) * fitsData * prominence
}

function agreement(list, statedWords) {
  return shareAmong(statedWords, new Set(wordsOfList(list.entries)))
}

function worthAsIngredient(text) {
  if (isSentence(text)) return -0.5
  if (hasAmount(text)) return 1
  return hasNumber(text) ? 0.5 : 0.1
}

function rateSteps(list, statedWords, foods) {
  const items = itemsOf(list.entries)
  const words = wordsOfList(list.entries)
  const [used, cooking] = [usedShare(foods, words), cookingShare(items)]
  if (!isLabelled(list) && used < 0.3 && cooking < 0.5) return 0
  const fullness = Math.min(new Set(words).size, WORDS_OF_A_FULL_METHOD) ** 0.4 * (new Set(items).size / items.length)
  const soundsLikeMethod = (0.2 + used) * (0.5 + Math.min(cooking, 0.5))
  const fitsData = (0.3 + likeness(statedWords, words)) ** 2
  return soundsLikeMethod * fitsData * fullness
}

// A blog post often tells the method twice; the telling beside the ingredients is the recipe's.
function nearness(steps, ingredients) {
  if (!ingredients) return 1
  if (steps.first <= ingredients.last && steps.last >= ingredients.first) return 0
  const distance =
    steps.first > ingredients.last
      ? steps.first - ingredients.last
      : NEARBY_LINES + 2 * (ingredients.first - steps.last)
  return 0.2 + Math.min(1, NEARBY_LINES / distance)
}
