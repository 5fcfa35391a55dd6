import { foldText } from '../text.js'
import { anyOf } from './wordList.js'

const LONGEST_LABEL = 80
const CARD_LABEL = new RegExp(
  `^(?:${anyOf(`
    advertisement, anzeige, werbung, publicité, publicidad, publicidade, advertentie, annons, reklama, print, print recipe,
    pin, pin it, pin recipe, save, save recipe, share, jump to recipe, skip to content, cook mode, us customary, metric,
    prevent your screen from going dark, imperial, us, cups, original, units, scale, convert, select all, deselect all,
    add to shopping list, add to list, shopping list, [\\d.][\\d./⁄]* ?x`)}[ :|/-]*)+$`,
)

/** Whether a line is a control of a recipe card or an advert's label, and so neither an ingredient nor a step. */
export const isCardLabel = text => text.length < LONGEST_LABEL && CARD_LABEL.test(foldText(text))
