import { anyOf, wholeWords } from '../../../../domain/recipeWords/wordList.js'

// Every pattern here is for folded text. An entry of a list may itself be a small pattern.

const STEP = anyOf(`
  step, schritt, stap, étape, paso, passo, passaggio, fase, steg, trin, trinn, vaihe, krok, lépés, adım, βήμα, шаг, крок,
  步骤, ステップ`)

/** "Step 2", "2." or "Step 2 of 6", alone or in front of a step's text. */
export const STEP_NUMBER = new RegExp(
  `^(?:${STEP} ?\\d{1,2}(?: ?(?:of|/|von|van|de|sur) ?\\d{1,2})?(?!\\d)|\\d{1,2}\\.? ${STEP}$|\\d{1,2}(?:[.):](?!\\d)|$))[ .:)–—-]*`,
)

/** Headings after which neither ingredients nor steps go on. */
export const CLOSING_HEADING = new RegExp(
  `^\\P{L}*${anyOf(`
    equipment, special equipment, tools, utensils, you may also, you might also, related, more recipes, more from,
    similar recipes, comments, reviews, leave a, share, did you, have you, tried this, rate this, faq, faqs,
    frequently asked, video, watch, tags, per serving, nutrition, nutritional, about the author, serving suggestions,
    see also, ustensile, materiaal, utensilien, kommentare, ähnliche, weitere, keukenspullen, reacties, ustensiles, matériel, commentaires,
    voir aussi, utensilios, comentarios, commenti, kommentarer, komentarze`)}(?!\\p{L})`,
  'u',
)

export const TIP = new RegExp(
  `^[*\\s]*${anyOf("note, notes, tip, tips, top tip, chef's tip, cook's note, tipp, hinweis, astuce, nota, dica, consejo")} ?[:!]`,
)

export const CREDIT = new RegExp(
  `^${anyOf(`
    ©, copyright, photo, photos, photograph, photography, foto, image, source, recipe by, recipe from, recipe adapted,
    adapted from, posted, filed under`)}(?![a-z])`,
)

export const NUTRIENT = new RegExp(
  `^[\\d .,mg]*${anyOf(`
    calories, energy, carbs, carbohydrates, carbohydrate, total carbohydrate, total carbohydrates, protein, fat, total fat,
    saturated fat, saturates, fibre, fiber, dietary fiber, sugars, cholesterol, sodium, calcium, iron, potassium, magnesium,
    zinc, vitamin \\w+, kalorien, energie, kohlenhydrate, fett, ballaststoffe, koolhydraten, vet, vezels, glucides,
    protéines, lipides, matières grasses, fibres, calorías, proteínas, grasas, carboidratos, carboidrati, proteine, grassi,
    kolhydrater, 炭水化物, 脂質, たんぱく質`)}(?: ?[:(\\d]|$)|\\d ?(?:kcals?|kj)(?![a-z])|^kcal`,
)

/** Further units and counting words that show a line to be an ingredient. */
export const OTHER_UNIT = new RegExp(
  `^${anyOf(`
    stk, st, szt, db, adet, шт, rkl, kpl, szklanka, szklanki, ks, lžíce, lžička, dkg, ek, tk, ст, ч, κ, φλ, 克, 毫升, 个, 勺, 個, 本, 枚, 개, 큰술, 작은술`)}$`,
)

/** Words that nearly every method has, for telling steps without a heading from other prose. */
export const COOKING_WORD = new RegExp(
  wholeWords(`
    add, bake, beat, blend, boil, chop, combine, cook, drain, fry, heat, melt, mix, place, pour, preheat, roast, season,
    serve, shake, simmer, slice, spread, sprinkle, stir, whisk, minutes, oven,
    minuten, ofen, backofen, geben, schneiden, mischen, verrühren, kochen, servieren, voeg, meng, snijd, roer, serveer,
    ajouter, ajoutez, mélanger, mélangez, cuire, versez, servez, servir,
    minutos, horno, añade, añadir, agrega, mezcla, mezclar, forno, adicione, acrescente, coloque, mexa, misture, sirva,
    minuti, aggiungete, mescolate, cuocete, versate, servite, adaugă,
    minuter, minutter, ugn, ovn, blanda, bland, tillsätt, tilsett, tilsæt, servera, lisää, sekoita, minuuttia,
    minut, dodaj, dodać, wymieszaj, přidejte, perc, percig, hozzáadjuk, keverjük, sütjük, ekleyin, dakika,
    λεπτά, ψήνουμε, προσθέτουμε, минут, добавить, добавьте, 混ぜ, 加え, 焼, 炒, 煮, 沸, 加入, 分钟, 넣고`),
)
