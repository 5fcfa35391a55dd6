// What a recipe calls its times, as lists for wordList.js.

export const TOTAL_TIME_LABELS = `
  total, total time, time, ready in, takes, gesamtzeit, dauer, totale tijd, temps total, tiempo total, tempo total,
  tempo totale, total tid, tid, czas`

export const PREPARATION_TIME_LABELS = `
  prep, prep time, preparation, preparation time, active time, hands-on time, arbeitszeit, vorbereitungszeit,
  zubereitungszeit, voorbereidingstijd, bereidingstijd, temps de préparation, tiempo de preparación, tempo de preparo,
  preparazione, tempo di preparazione`

export const COOKING_TIME_LABELS = `
  cook, cook time, cooking, cooking time, bake time, baking time, kochzeit, backzeit, kooktijd, oventijd, cuisson,
  temps de cuisson, tiempo de cocción, cottura, tempo di cottura`
