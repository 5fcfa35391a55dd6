// "one|many" pairs that the English endings do not give.
export const IRREGULAR_PLURALS = `
  leaf|leaves, loaf|loaves, half|halves, chilli|chillies, chili|chilies, cookie|cookies, brownie|brownies, pie|pies,
  veggie|veggies, smoothie|smoothies, quiche|quiches, brioche|brioches, tomato|tomatoes, potato|potatoes,
  mango|mangoes, foot|feet, octopus|octopuses`

// Everyday counted foods of other languages. These change only where the word is the whole name, as adjectives would
// have to agree with it.
export const FOREIGN_PLURALS = `
  ei|eier, zwiebel|zwiebeln, kartoffel|kartoffeln, möhre|möhren, karotte|karotten, zitrone|zitronen, apfel|äpfel,
  knoblauchzehe|knoblauchzehen, schalotte|schalotten, gurke|gurken, ui|uien, citroen|citroenen, tomaat|tomaten,
  aardappel|aardappelen, uovo|uova, cipolla|cipolle, limone|limoni, carota|carote, pomodoro|pomodori, patata|patate,
  limón|limones, limão|limões, poireau|poireaux, œuf|œufs, oignon|oignons, huevo|huevos, cebolla|cebollas, ovo|ovos,
  cebola|cebolas`

export const SINGULARS_ENDING_IN_S =
  'molasses, anis, cassis, pastis, pois, noix, ananas, maïs, frais, gras, reis, kaas, ras'

// Foods that are bought by the piece. Any other name is left as written, whatever the count.
export const COUNTED_FOODS = `
  anchovy, apple, apricot, artichoke, aubergine, avocado, bag, bagel, baguette, ball, banana, bar, bean, beet,
  beetroot, berry, biscuit, bone, breast, brioche, brownie, bulb, bun, burger, cabbage, cake, cantaloupe, capsicum,
  carrot, cauliflower, cherry, chestnut, chicken, chile, chili, chilli, chop, ciabatta, clam, clementine, clove, cob,
  coconut, cookie, courgette, crab, cracker, croissant, crust, cube, cucumber, cutlet, date, drumstick, duck, egg,
  eggplant, endive, fig, filet, fillet, flatbread, foot, gherkin, grape, grapefruit, habanero, half, head, heart, hen,
  jalapeño, kiwi, leaf, leek, leg, lemon, lettuce, lime, link, loaf, lobster, loin, mandarin, mango, marshmallow,
  meatball, melon, muffin, mushroom, mussel, nectarine, nut, olive, onion, orange, oyster, pancake, papaya, parsnip,
  patty, peach, pear, pepper, peppercorn, persimmon, pickle, pie, pineapple, pita, pitta, plantain, plum, poblano, pod,
  pomegranate, potato, prawn, prune, pumpkin, quince, radish, rib, roll, sardine, sausage, scallion, scallop, serrano, shallot,
  shank, sheet, shell, skewer, spear, steak, stick, strawberry, strip, taco, tangerine, tenderloin, thigh, tomatillo,
  tomato, tortilla, turnip, walnut, watermelon, wedge, white, wing, wrap, wrapper, yam, yolk`

// "other|usual" spellings and names of one food, both folded. They share a row, which keeps a name as it was written.
export const SPELLINGS = `
  chili|chilli, chile|chilli, yoghurt|yogurt, soya|soy, &|and, bread crumb|breadcrumb, semi sweet|semisweet,
  egg yolk|yolk, corn starch|cornstarch, all spice|allspice, lemon grass|lemongrass,

  scallion|spring onion, green onion|spring onion, courgette|zucchini, aubergine|eggplant, garbanzo bean|chickpea,
  icing sugar|powdered sugar, confectioner sugar|powdered sugar, confectioners' sugar|powdered sugar,
  bicarbonate of soda|baking soda, all purpose flour|flour, plain flour|flour, granulated sugar|sugar, white sugar|sugar,
  granulated white sugar|sugar, white granulated sugar|sugar, heavy whipping cream|heavy cream,

  ground cinnamon|cinnamon, ground cumin|cumin, ground nutmeg|nutmeg, ground turmeric|turmeric, ground paprika|paprika,
  ground allspice|allspice, ground cayenne|cayenne, ground white pepper|white pepper,

  parmesan cheese|parmesan, cheddar cheese|cheddar, feta cheese|feta, mozzarella cheese|mozzarella,
  ricotta cheese|ricotta, mascarpone cheese|mascarpone, gruyere cheese|gruyere, romano cheese|romano`

export const WATER = 'water, vand, vann, vatten, woda, wody, wasser, leitungswasser, kraanwater, eau, agua, acqua'

// What may be said of water that still comes from the tap.
export const SAID_OF_TAP_WATER = `
  cold, cool, warm, hot, boiling, boiled, just, lukewarm, luke, tepid, ice, iced, icy, chilled, tap, plain, fresh,
  filtered, clean, salted, simmering, room, temperature, temp, very, extra, more, enough, pasta, cooking, reserved, starchy,
  and, or, kaltes, warmes, heißes, kochendes, lauwarmes, eiskaltes, kalt, heiß, lauwarm, koud, heet, kokend, lauw,
  lauwwarm, froide, chaude, tiède, bouillante, du, robinet, fría, caliente, tibia, templada, hirviendo, quente, morna,
  fervente, gelada, filtrada, fredda, calda, tiepida, bollente, koldt, kogende, lunkent, varmt, kallt, kokande, ljummet`
