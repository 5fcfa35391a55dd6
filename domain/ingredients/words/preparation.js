import { Phrases } from '../Phrases.js'

// What the cook does to a food. It goes into the note, so that "chopped onion" and "onion" are one thing to buy.
export const PREPARATIONS = Phrases.of(`
  chopped, minced, diced, sliced, grated, shredded, cubed, crushed, crumbled, julienned, slivered, shaved, snipped,
  torn, halved, quartered, mashed, smashed, pounded, pulverized, cracked, bruised, peeled, seeded, deseeded,
  de-seeded, cored, stemmed, hulled, trimmed, shelled, shucked, skinned, boned, deveined, cleaned, washed, rinsed,
  scrubbed, drained, strained, sifted, sieved, squeezed, zested, juiced, picked, beaten, whisked, melted, softened,
  chilled, cooled, warmed, thawed, defrosted, soaked, toasted, cooked, uncooked, pre-cooked, boiled, steamed, broiled,
  butterflied, separated, divided, cut, packed, hard-boiled, hard boiled, soft-boiled, soft boiled, hard-cooked,
  hard cooked, well-shaken, well-beaten, well-drained, hot cooked, cold cooked, warm cooked, cold boiled, lukewarm,
  room temperature, room-temperature, freshly ground, fresh ground, fresh-ground, freshly-ground, freshly-grated,
  fresh-squeezed, fresh squeezed, freshly-squeezed, fresh grated, fresh cracked, finely-chopped, thinly-sliced,
  fine chopped, small-diced, medium-diced, large-diced, additional, optional, heaping, heaped, level, rounded, scant, generous,

  gehackt, gehackte, gehackter, gehacktes, gerieben, geriebene, geriebener, gewürfelt, gewürfelte, geschält,
  geschälte, geschmolzene, weiche, lauwarme, lauwarmes, frisch gemahlen, frisch gemahlener, gehakte, fijngehakte,
  geraspte, gesneden, fijngesneden, gesnipperd, gesnipperde, gesmolten, versgemalen, vers gemalen, lauwwarm, lauwwarme,

  haché, hachée, hachés, hachées, émincé, émincée, émincés, émincées, râpé, râpée, râpés, râpées, ciselé, ciselée,
  fondu, mou, ramolli, battu, battus, coupé, coupée, coupés, coupées, tranché, tranchés, pelé, pelée, épluchées,
  picado, picada, picados, picadas, rallado, rallada, troceado, troceada, cortado, cortada, cortados, cortadas,
  derretida, derretido, batido, batidos, ralado, ralada, amassado, amassados, fatiado, fatiada, tritato, tritata,
  tritati, tritate, grattugiato, grattugiata, fuso, tagliato, tagliata, tagliati,

  hakket, hakkede, finthakket, finhakket, revet, smeltet, hackad, finhackad, riven, smält`)

// After one of these a preparation is a remark ("onion sliced into rings"); before a food it is part of the name.
export const AFTER_PREPARATIONS = Phrases.of(`
  in, into, on, over, through, until, by, from, up, off, out, apart, lengthwise, lengthways, crosswise, overnight,
  thin, thick, fine, small, dry, clean, but, em, no, na, a, au, al, con, com`)

// How it is done. These count only before a preparation.
export const MANNERS = Phrases.of(`
  finely, thinly, thickly, coarsely, roughly, freshly, lightly, loosely, firmly, tightly, very, well, slightly, fully,
  diagonally, gently, stiffly, evenly, just, fein, grob, frisch, klein, fijn, grof, finement, grossièrement,
  finamente, finemente, bem`)

// Foods that are sold under a name which holds a preparation or a size.
export const SOLD_PREPARED = Phrases.of(`
  minced beef, minced pork, minced lamb, minced meat, minced turkey, minced chicken, minced veal, minced steak,
  crushed red pepper, crushed red-pepper, crushed chillies, crushed pineapple, crushed ice, crushed tomatoes,
  shredded wheat, shredded coconut, shredded suet, toasted sesame oil, cracked wheat, cooked ham, boiled ham,
  sliced bread, seeded bread, medium curry, medium grain, medium sherry, medium dry, medium salsa, medium oatmeal,
  medium egg noodles, small curd, large curd, jumbo oats, jumbo lump, ready to eat, ready to roll, ready to bake,
  dried crushed, gros sel, petit pois, viande hachée, bœuf haché, steak haché, porc haché, carne picada,
  carne tritata, pan rallado, pão ralado, pane grattugiato, coco rallado, coco ralado, gehacktes rind`)

// "1 can diced tomatoes" names what is in the can.
export const PACKED_PREPARATIONS = Phrases.of(`
  chopped, diced, sliced, crushed, shredded, minced, peeled, grated, cooked`)

// Words that describe a food without naming one, so a comma or "or" after them does not end the name.
export const DESCRIPTIONS = Phrases.of(`
  fresh, frozen, dried, dry, canned, tinned, jarred, bottled, raw, ripe, firm, soft, hard, cold, warm, hot, whole,
  ground, boneless, skinless, bone-in, skin-on, seedless, unpeeled, lean, fat, plump, thin, thick, long, short, fine,
  coarse, crusty, crisp, crunchy, smooth, creamy, juicy, sweet, tart, mild, spicy, sharp, strong, plain, light, dark,
  red, green, yellow, white, black, brown, golden, young, tender, good, good-quality, high-quality, organic,
  free-range, natural, pure, salted, unsalted, sweetened, unsweetened, roasted, smoked, pickled, pitted, blanched,
  unbleached, unwaxed, waxy, floury, stale, day-old, homemade, store-bought, prepared, regular, low-fat, full-fat,
  nonfat, fat-free, reduced-fat, low-sodium, reduced-sodium, neutral, flaky, wild, meaty, heavy, clean, flat, round,
  bubbly, extra, very, leftover, small, medium, large`)

// Where a name ends and a remark begins.
export const REMARK_STARTS = Phrases.of(`
  ;, :, *, =, !, for, to, plus, +, such as, like, as, at, about, approx, approximately, around, preferably, ideally,
  if, e.g., eg, i.e., etc, garnish, overnight, see, per, each, weighing, available, made, mixed with, blended, dissolved, combined with,
  seasoned with, tossed, stirred, reserved, removed, left, plus more, and more, or more, or less, or so, or to, or as,
  or other, or any, or a, or an, or another, or your, or use, or substitute, or similar, of your choice, of choice,
  that, which, you, into, in a, in one, in the, in their, in its, with a, with the, with their, with its,

  zum, zur, für, nach, aus der, z.b., in würfeln, in stücken, in scheiben, in streifen, in kleinen, circa, om, voor, naar,
  zoals, in blokjes, in plakjes, in stukjes, pour, selon, au goût, en dés, en morceaux, en rondelles, du moulin, para, p/, til,
  al gusto, a gosto, à vontade, en trozos, en cuartos, en dados, en rodajas, em cubos, em pedaços, em rodelas,
  q.b., qb, a piacere, a cubetti, a fette, a temperatura, efter smag, efter smak, etter smak, do smaku, ízlés szerint`)

export const JOINING_WORDS = Phrases.of(
  "and, or, &, and/or, then, but, /, of, de, d', di, und, oder, et, ou, y, o, e, en, with",
)

// Foods that come in kinds, and are never a kind of another: "chicken, beef or fish stock", not "butter, lard or corn oil".
export const SHARED_NOUNS = Phrases.of(`
  stock, broth, oil, vinegar, juice, flour, milk, syrup, jam, sauce, mince, wine, butter, ghee, lard, water, honey, sugar`)

export const ALTERNATIVE_WORDS = Phrases.of('or, and/or')

// Remarks that some sites put in place of the amount: "to taste salt".
export const OPENING_REMARKS = Phrases.of(`
  to taste, as per taste, as needed, as required, to serve, to garnish, to decorate, for serving, for garnish,
  for garnishing, for frying, for deep frying, for dusting, for greasing, for brushing, for topping, nach belieben,
  nach geschmack, naar smaak, al gusto, a gosto`)

// These open a heading or a remark, and no food's name: "For the sauce".
export const PURPOSES = Phrases.of('for, to, für, zum, voor, pour, para, per')
export const ARTICLES = Phrases.of('the, a, den, die, das, de, het, le, la, les, el, il')

// How a label before a colon begins: "For the sauce: 2 tbsp oil".
export const LABELS = Phrases.of(`
  for, to, optional, dressing, marinade, garnish, garnishes, topping, toppings, serve, serving, suggested, plus, also, alternativ,
  außerdem, für, zum, voor, optioneel, pour, facultatif, para, opcional, per, facoltativo`)
