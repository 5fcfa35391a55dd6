import { foldText } from '../../../../domain/text.js'
import { itemsOf, wordsOfList } from '../lists.js'
import { shareAmong, shareOf } from '../page/text.js'
import { COOKING_WORD } from '../words/pageWords.js'
import { findIngredientLists } from './ingredientLists.js'
import { hasMeasure, hasNumber, isSentence, startsWithAmount } from './lineKinds.js'
import { findStepLists } from './stepLists.js'

const TRUST = { name: 1, heading: 1.02, amounts: 0.4, place: 0.4 }

/** The ingredient list and the steps that the page shows. What its data states helps to pick among several. */
export function readShown(page, stated) {
  const ingredients = best(findIngredientLists(page), rateIngredients(stated))
  const steps = best(findStepLists(page, ingredients), rateSteps(stated, ingredients))
  return { ingredients, steps }
}

function best(lists, rate) {
  const rated = lists.map(list => ({ ...list, rating: rate(list) * TRUST[list.foundBy] }))
  return rated.filter(list => list.rating > 0).sort((a, b) => b.rating - a.rating || a.first - b.first)[0] ?? null
}

function rateIngredients(stated) {
  const statedWords = wordsOfList(stated.ingredients)
  return list => {
    const items = [...new Set(itemsOf(list.entries))]
    const worth = items.reduce((sum, text) => sum + worthAsIngredient(text), 0)
    const repeats = itemsOf(list.entries).length - items.length
    const agreement = shareAmong(statedWords, new Set(wordsOfList(list.entries)))
    return (
      Math.max(0.01, worth - repeats / 10) *
      (0.2 + agreement) ** 2 *
      (list.isHidden ? 0.8 : 1) *
      (1 - list.linkShare / 2)
    )
  }
}

function worthAsIngredient(text) {
  if (isSentence(text)) return -0.5
  if (startsWithAmount(text) || hasMeasure(text)) return 1
  return hasNumber(text) ? 0.5 : 0.1
}

function rateSteps(stated, ingredients) {
  const statedWords = wordsOfList(stated.steps)
  const foodWords = ingredients ? wordsOfList(ingredients.entries).filter(word => word.length > 3) : []
  return list => {
    if (ingredients && list.first <= ingredients.last && list.last >= ingredients.first) return 0
    const items = itemsOf(list.entries)
    const words = new Set(wordsOfList(list.entries))
    const cooking = shareOf(items, text => COOKING_WORD.test(foldText(text)))
    const distance = ingredients
      ? Math.min(Math.abs(list.first - ingredients.last), 2 * Math.abs(ingredients.first - list.last))
      : 0
    const nearness = 1 / (1 + Math.max(0, distance - 15) / 15)
    const uniqueness = new Set(items).size / items.length
    return (
      (0.2 + shareAmong(foodWords, words)) *
      (0.5 + Math.min(cooking, 0.5)) *
      (0.2 + shareAmong(statedWords, words)) *
      (0.3 + nearness) *
      Math.min(words.size, 150) ** 0.4 *
      uniqueness
    )
  }
}
