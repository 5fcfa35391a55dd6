import { foldText } from '../text.js'
import { anyOf } from './wordList.js'

const LONGEST_HEADING = 90

const INGREDIENTS = anyOf(`
  ingredients, ingredient, ingredient list, ingredients list, you will need, you'll need, you need, what you need,
  what you'll need, what you will need, shopping list, zutaten, zutatenliste, du brauchst, das brauchst du, einkaufsliste,
  ingrediënten, benodigdheden, dit heb je nodig, wat heb je nodig, ingredientes, ingredienti, ingrediente, ingredienser,
  det här behöver du, du behöver, du trenger, dette trenger du, det skal du bruge, ainekset, ainesosat, raaka aineet,
  hráefni, składniki, suroviny, ingredience, ingrediencie, hozzávalók, sastojci, sestavine, malzemeler, malzemeleri,
  υλικά, συστατικά, ингредиенты, продукты, інгредієнти, съставки, продукти, састојци, bahan, bahan bahan, nguyên liệu,
  材料, 食材, 用料, 原料, 재료, ส่วนผสม, सामग्री, المكونات, المقادير, מצרכים, מרכיבים`)

const STEPS = anyOf(`
  instructions, instruction, directions, direction, method, methods, steps, preparation, procedure, process,
  step by step, what to do, make it, how to, how to make it, zubereitung, zubereitungsart, anleitung, anleitungen, anweisungen,
  zubereitungsschritte, arbeitsschritte, schritte, so geht's, so gehts, so wird's gemacht, und so wird's gemacht,
  bereiding, bereidingswijze, bereiden, werkwijze, instructies, stappen, aan de slag, zo maak je het, étapes,
  réalisation, marche à suivre, mode de préparation, méthode, preparación, elaboración, instrucciones, pasos,
  paso a paso, procedimiento, modo de preparación, preparo, modo de preparo, preparação, modo de preparação,
  modo de fazer, instruções, passo a passo, confeção, preparazione, procedimento, istruzioni, mod de preparare,
  preparare, gör så här, så här gör du, så gör du, tillagning, instruktioner, fremgangsmåte, framgangsmåte,
  slik gjør du, slik gjør du det, steps to make it, so wird es gemacht, so geht es, krok po kroku, przygotowanie krok po kroku, a recept, fremgangsmåde, sådan gør du, tilberedning, ohje, valmistus, valmistusohje, aðferð, przygotowanie,
  sposób przygotowania, wykonanie, postup, postup přípravy, příprava, elkészítés, elkészítése, priprema, priprava,
  postopek, yapılışı, hazırlanışı, εκτέλεση, οδηγίες, διαδικασία, μέθοδος εκτέλεσης, приготовление,
  способ приготовления, инструкция, приготування, начин на приготвяне, припрема, cara membuat, langkah, cách làm,
  作り方, 手順, 做法, 步骤, 步驟, 作法, 만드는 법, 조리법, วิธีทำ, विधि, طريقة التحضير, אופן ההכנה, הוראות הכנה`)

const NOTES = anyOf(`
  notes, note, tips, tip, top tip, top tips, hints, variations, storage, equipment, nutrition, nutrition facts,
  nutrition information, nutritional information, nutritional info, notizen, hinweise, hinweis, tipp, tipps, nährwerte,
  notities, opmerkingen, voedingswaarde, voedingswaarden, astuce, astuces, conseil, conseils, remarques, notas, nota,
  consejos, dicas, dica, consigli, conservazione, anteckningar, näringsvärde, wskazówki, uwagi, poznámky, megjegyzés,
  püf noktası, σημειώσεις, советы, примечания, ポイント, 小贴士`)

// "Recipe notes", "Les ingrédients"
const BEFORE = anyOf(`
  the, recipe, cooking, baking, main, cook's, chef's, step by step, preparation, list of, les, la, los, gli, die, de, os,
  liste des`)
// "Ingredients for 4", "Zutaten für den Teig"
const AFTER = anyOf(`
  for, serves, makes, needed, required, für, voor, pour, para, per, för, til, till, na, pro, για, на, для, de la recette,
  de la receta, de la, del, in your box, de préparation, da receita, della ricetta`)
// "How to make lentil soup"
const HOW_TO = anyOf(`
  how to make, how to cook, how to prepare, how do you make, hoe maak je, zo maak je, comment faire, comment préparer,
  cómo hacer, cómo preparar, como fazer, come preparare, come fare, come si prepara, jak zrobić, как приготовить`)

const GROUP_FOR = anyOf(`
  for the, für den, für die, für das, voor de, voor het, pour le, pour la, pour les, para el, para la, para o, para a,
  per il, per la`)
const USUAL_GROUPS = anyOf(
  'to serve, to finish, to garnish, for serving, for garnish, topping, toppings, garnish, filling, glaze',
)
const GROUP = new RegExp(`^(?:${GROUP_FOR}(?: [^ :,]+){1,4}|${USUAL_GROUPS})$`)

const headingOf = (words, tail) => new RegExp(`^(?:${BEFORE} )?${words}(?:${tail})?$`)

const KINDS = [
  ['ingredients', headingOf(INGREDIENTS, ` ${AFTER}(?: .*)?| \\d+(?: \\d+)?(?: \\S+)?`)],
  ['steps', headingOf(STEPS, ` ${AFTER}(?: \\D*)?`)],
  ['steps', new RegExp(`^${HOW_TO}(?: |$)`)],
  ['notes', headingOf(NOTES, ` (?:and )?${NOTES}| per serving`)],
]

/** Which part of a recipe a line announces: 'ingredients', 'steps', 'notes', or null if it is no such heading. */
export function headingKind(text) {
  if (text.length > LONGEST_HEADING) return null
  const words = foldText(text)
    .replace(/[(（【][^)）】]*\d[^)）】]*[)）】]/g, ' ')
    .replace(/[^\p{L}\p{M}\d']+/gu, ' ')
    .trim()
  return KINDS.find(([, pattern]) => pattern.test(words))?.[0] ?? null
}

/** Whether a line names a group of ingredients or steps by its words alone: "For the sauce", "To serve". */
export const opensGroup = text => GROUP.test(foldText(text))
