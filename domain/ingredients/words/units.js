// Each unit with its spellings in English, German, Dutch, French, Spanish, Portuguese and Italian, and the commonest
// in some more languages.
// "one|many" is a singular with its plural. The unit's own name comes first.

export const METRIC_MEASURES = [
  'mg, milligram|milligrams',
  'g, gr, grs, gm, gms, gram|grams, gramme|grammes, gramm, gramo|gramos, grama|gramas, grammo|grammi, г, гр, γρ',
  'dag, dkg, deka',
  `kg, kgs, kilo|kilos, kilogram|kilograms, kilogramme|kilogrammes, kilogramm, kilogramo|kilogramos, quilo|quilos,
   chilo, кг`,
  'ml, mls, cc, millilitre|millilitres, milliliter|milliliters, mililitro|mililitros, millilitro|millilitri, мл',
  'cl, centilitre|centilitres, centiliter|centiliters',
  'dl, decilitre|decilitres, deciliter|deciliters',
  'l, lt, ltr, litre|litres, liter|liters, litro|litros, litri, л',
]

export const OTHER_MEASURES = [
  `tsp, t, ts, tsps, tspn, teasp, teaspoon|teaspoons, teaspoonful|teaspoonfuls, tea spoon|tea spoons, tl, teel,
   teelöffel, theelepel|theelepels, koffielepel|koffielepels, c. à café, c. à c., c.c., càc, cuil. à café,
   cuill. à café, c. à thé, cuillère à café|cuillères à café, cuillerée à café|cuillerées à café,
   cuillère à thé|cuillères à thé, cucharadita|cucharaditas, cdta, cdtas, cdita, colher de chá|colheres de chá,
   colher (chá)|colheres (chá), colher (de chá)|colheres (de chá), c. chá, c. de chá, cucchiaino|cucchiaini, tsk,
   łyżeczka|łyżeczki, łyżeczek, teáskanál, çay kaşığı, κ.γ., ч. л.`,
  `tbsp, tb, tbs, tbl, tbls, tbsps, tblsp, tablespoon|tablespoons, tablespoonful|tablespoonfuls,
   table spoon|table spoons, el, essl, esslöffel, eetl, eetlepel|eetlepels, c. à soupe, c. à s., c.s., cs, càs,
   cuil. à soupe, cuill. à soupe, c. à table, cuillère à soupe|cuillères à soupe,
   cuillerée à soupe|cuillerées à soupe, cucharada|cucharadas, cucharada sopera|cucharadas soperas, cda, cdas,
   colher de sopa|colheres de sopa, colher (sopa)|colheres (sopa), colher (de sopa)|colheres (de sopa), c. sopa,
   c. de sopa, cucchiaio|cucchiai, msk, spsk, ss, łyżka|łyżki, łyżek, evőkanál, ek, yemek kaşığı, κ.σ., ст. л.`,
  `dessertspoon|dessertspoons, dsp, dessert spoon|dessert spoons, colher de sobremesa|colheres de sobremesa,
   colher (sobremesa)|colheres (sobremesa)`,
  `cup|cups, c, cupful|cupfuls, tasse|tassen, tasses, kopje|kopjes, kop, taza|tazas, xícara|xícaras, xíc,
   xícara (chá)|xícaras (chá), xícara de chá|xícaras de chá, chávena|chávenas, tazza|tazze`,
  'fl oz, floz, fluid oz, fl ounce|fl ounces, fluid ounce|fluid ounces',
  'pint|pints, pt, pts',
  'quart|quarts, qt, qts',
  'gallon|gallons, gal',
  'oz, ozs, ounce|ounces, onza|onzas',
  'lb, lbs, ib, ibs, pound|pounds, libra|libras',
]

export const LENGTHS = ['cm, centimetre|centimetres, centimeter|centimeters', 'mm', 'inch|inches, ", ”, ″']

// What is sold in a stated size.
export const PACKS = [
  `can|cans, tin|tins, dose|dosen, blik|blikken, blikje|blikjes, boîte|boîtes, lata|latas, lattina|lattine, ds,
   dåse|dåser, burk|burkar`,
  'jar|jars, glas|gläser, potje|potjes, bocal|bocaux, bote|botes, tarro|tarros, frasco|frascos, vasetto|vasetti',
  `package|packages, pack|packs, packet|packets, pkg, pkgs, pkt, päckchen, packung|packungen, pck, pckg, pk,
   pak|pakken, pakje|pakjes, paquet|paquets, paquete|paquetes, pacote|pacotes, embalagem|embalagens,
   confezione|confezioni, pakke|pakker, paket, förp, opakowanie|opakowania, csomag`,
  `bottle|bottles, flasche|flaschen, fles|flessen, bouteille|bouteilles, botella|botellas, garrafa|garrafas,
   bottiglia|bottiglie`,
  'bag|bags, beutel, tüte|tüten, zak|zakken, bolsa|bolsas',
  'sachet|sachets, zakje|zakjes, sobre|sobres, sachê|sachês, saqueta|saquetas, bustina|bustine',
  'tub|tubs, pot|pots, becher, bakje|bakjes, pote|potes',
  'box|boxes, caixa|caixas, caixinha|caixinhas',
  'punnet|punnets, barquette|barquettes',
  'bar|bars, tafel|tafeln, tablette|tablettes',
  'block|blocks',
  'carton|cartons',
  'container|containers',
  'envelope|envelopes',
  'pouch|pouches',
  'tube|tubes',
]

// Amounts judged by eye, which need no number before them: "Pinch cayenne".
export const ROUGH_MEASURES = [
  `pinch|pinches, prise|prisen, msp, messerspitze|messerspitzen, snuf, snufje|snufjes, mespunt, mespuntje,
   pincée|pincées, pizca|pizcas, pellizco, pitada|pitadas, pizzico|pizzichi, krm, nip, knsp, nypa, szczypta`,
  `handful|handfuls, handvoll, hand voll, handje|handjes, handvol, poignée|poignées, puñado|puñados, punhado|punhados,
   manciata|manciate`,
  `bunch|bunches, bund, bd, bos|bossen, bosje|bosjes, botte|bottes, manojo|manojos, maço|maços, mazzo|mazzi,
   mazzetto|mazzetti`,
  `sprig|sprigs, zweig|zweige, stiel|stiele, takje|takjes, brin|brins, ramita|ramitas, ramo|ramos, raminho|raminhos,
   rametto|rametti`,
  'splash|splashes, schuss, scheut, scheutje, chorro, chorrito',
  'dash|dashes, spritzer',
  'knob|knobs, nub|nubs, klont, klontje|klontjes',
  'drizzle|drizzles',
  'glug|glugs, slug|slugs',
  'squeeze|squeezes',
  'dollop|dollops',
  'sprinkle|sprinkles, sprinkling',
  'grind|grinds, grinding|grindings, tour|tours, turn|turns',
]

export const PIECES = [
  `clove|cloves, zehe|zehen, teen|tenen, teentje|teentjes, gousse|gousses, diente|dientes, dente|dentes,
   spicchio|spicchi, fed, fedd, klyfta|klyftor`,
  `slice|slices, scheibe|scheiben, plak|plakken, plakje|plakjes, sneetje|sneetjes, tranche|tranches, loncha|lonchas,
   rebanada|rebanadas, rodaja|rodajas, fatia|fatias, fetta|fette, skiva|skivor, skive|skiver`,
  'piece|pieces, stukje|stukjes, morceau|morceaux, trozo|trozos, pedaço|pedaços, pezzo|pezzi',
  'stalk|stalks, stange|stangen, stengel|stengels, stängel, tige|tiges, tallo|tallos, talo|talos, gambo|gambi',
  'head|heads, kopf|köpfe, krop|kroppen, tête|têtes, cabeza|cabezas, cabeça|cabeças',
  'leaf|leaves, blatt|blätter, blaadje|blaadjes, feuille|feuilles, hoja|hojas, folha|folhas, foglia|foglie',
  'drop|drops, tropfen, druppel|druppels, goutte|gouttes, gota|gotas, goccia|gocce',
  'cube|cubes, würfel, blokje|blokjes, cubo|cubos, pastilla|pastillas',
  'glass|glasses, verre|verres, vaso|vasos, copo|copos, bicchiere|bicchieri',
  'spoonful|spoonfuls, cuillère|cuillères, colher|colheres',
  'bulb|bulbs, knolle|knollen',
  'stick|sticks, bâton|bâtons',
  'branch|branches, branche',
  'ball|balls, kugel|kugeln',
  'chunk|chunks',
  'ear|ears',
  'loaf|loaves',
  'pat|pats',
  'rasher|rashers',
  'rib|ribs',
  'scoop|scoops',
  'sheet|sheets',
  'shot|shots',
  'spear|spears',
  'strip|strips',
  'thumb|thumbs',
  'wheel|wheels',
  'recipe|recipes',
  'serving|servings',
  'rolle|rollen',
  'dozen',
]

// These only say that the food is counted: "2 Stück Zwiebeln" is two onions.
export const COUNTERS = `
  stück, stücke, stk, stck, stuk|stuks, pc|pcs, unidad|unidades, unidade, ud|uds, unit|units, count, ct, each, ea,
  sztuka|sztuki, sztuk, szt, st, db, darab, adet, шт`

// Foods whose first word looks like a unit.
export const NOT_UNITS = `
  rib eye, rib eyes, rib roast, rib steak, rib steaks, rib chops, strip steak, strip steaks, strip loin, cube steak,
  cube steaks, pound cake, pound cakes, pot roast, bottle gourd, leaf lettuce, glass noodles, glass noodle, cup cakes,
  bar cookies, gram flour, el paso, st germain, st louis, st louis-style, thumb size, thumb sized, chunk light, chunk white`

// Units that may follow their food, as in "2 garlic cloves". Null stands for any food; "2 cinnamon sticks" are a food.
export const UNITS_AFTER_FOOD = {
  clove: 'garlic',
  stick: 'celery',
  rib: 'celery',
  bulb: null,
  head: 'garlic, lettuce, cauliflower, broccoli, cabbage, chicory',
  rasher: null,
  slice: null,
  sprig: null,
  stalk: null,
}
