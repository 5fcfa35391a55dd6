export const PRODUCE = `
  apple, apricot, avocado, banana, berry, blackcurrant, redcurrant, fresh currant, cantaloupe, cherry, citrus,
  clementine, fresh coconut, damson, fig, fruit, grape, grapefruit, guava, honeydew, kiwi, kumquat, lemon, lime,
  lychee, mandarin, mango, melon, nectarine, orange, papaya, peach, pear, persimmon, pineapple, plantain, plum,
  pomegranate, pomegranate seed, pomelo, quince, rhubarb, satsuma, tangerine, yuzu, lemon juice, lime juice,
  fresh orange juice, fresh grapefruit juice, juice from, zest,

  artichoke, arugula, asparagus, aubergine, beet, beetroot, bok choy, choy, choi, broccoli, broccolini, rabe,
  butternut, cabbage, capsicum, carrot, cassava, cauliflower, cavolo nero, celeriac, celery, chard, chayote, chicory,
  collard, coleslaw, slaw, coleslaw mix, corn, sweetcorn, cob, courgette, cress, cucumber, daikon, eggplant, endive,
  escarole, fennel, fiddlehead, frisée, galangal, garlic, garlic clove, ginger, gingerroot, fresh horseradish,
  iceberg, jicama, kale, kohlrabi, leek, lettuce, little gem, mangetout, marrow, mesclun, microgreen, mizuna,
  mushroom, cremini, chanterelle, morel, portobello, shiitake, okra, onion, parsnip, potato, russet, pumpkin,
  radicchio, radish, ramp, rocket, romaine, root, rutabaga, salad, salad mix, spring mix, salsify, samphire, scallion,
  shallot, shoot, sorrel, spinach, sprout, squash, swede, taro, tomatillo, tomato, truffle, turnip, vegetable, veggie,
  veg, yam, yuca, zucchini, fresh turmeric, green bean, french bean, runner bean, string bean, wax bean, long bean,
  broad bean, fava bean, haricot vert, fresh pea, snap pea, snow pea, pea pod, english pea, sugar snap,
  sugar snap pea, fresh corn kernel, mustard green, mixed green, salad green, baby green, leafy green, dandelion,
  purslane,

  bell pepper, red pepper, green pepper, yellow pepper, orange pepper, sweet pepper, hot pepper, banana pepper,
  romano pepper, shishito pepper, chilli, chilli pepper, jalapeño,
  jalapeño pepper, serrano, serrano pepper, habanero, habanero pepper, poblano, poblano pepper, scotch bonnet,
  bonnet pepper,

  herb, basil, chervil, chive, cilantro, coriander, curry leaf, lime leaf, dill, epazote, lemongrass,
  lovage, mint, parsley, rosemary, sage, shiso, perilla, petal, tarragon, thyme, fresh oregano, fresh marjoram,
  fresh bay, flower, blossom, bouquet garni, guacamole, pico de gallo, tofu, tempeh, seitan, bean curd,

  apfel, birne, beere, kirsche, feige, pflaume, traube, zitrone, limette, zitronensaft, limettensaft, zitronenschale,
  obst, gemüse, kartoffel, zwiebel, knoblauch, knoblauchzehe, lauch, porree, möhre, karotte, sellerie, kohl, wirsing,
  gurke, tomate, paprikaschote, chilischote, kürbis, spargel, spinat, salat, pilz, champignon, brokkoli, fenchel,
  radieschen, rote bete, grüne bohnen, ingwer, schalotte, petersilie, basilikum, thymian, rosmarin, minze, salbei,
  koriander, kräuter, rucola, pfifferling, zuckerschote, sprossen,

  appel, peer, aardbei, pruimen, framboos, frambozen, citroen, limoen, citroensap, limoensap, banaan, groente,
  aardappel, ui, bosui, knoflook, prei, wortel, selderij, kool, komkommer, tomaat, tomaatje, pompoen, spinazie, sla,
  paddenstoel, venkel, gember, sjalot, peterselie, basilicum, bieslook, tijm, rozemarijn, munt, sperziebonen,
  rode paprika, rode peper, witlof, spruiten, spruitjes, koolrabi, salie, bessen,

  pomme, poire, fraise, framboise, myrtille, cerise, abricot, banane, citron, jus de citron, ananas, légume, oignon,
  ail, échalote, poireau, carotte, navet, céleri, chou, concombre, poivron, piment, potiron, courge, épinard, laitue,
  salade, fenouil, gingembre, persil, basilic, ciboulette, coriandre, thym, romarin, menthe, aneth, estragon,

  manzana, pera, fresa, limón, lima, naranja, plátano, aguacate, zumo de limón, jugo de limón, verdura, patata, papa,
  cebolla, cebolleta, ajo, puerro, zanahoria, apio, repollo, coliflor, pepino, pimiento, calabacín, calabaza,
  berenjena, espinaca, lechuga, champiñón, champiñones, seta, jengibre, perejil, albahaca, tomillo, romero, menta,

  maçã, morango, limão, laranja, abacate, abacaxi, suco de limão, sumo de limão, batata, cebola, cebolinha, alho,
  cenoura, couve, brócolis, pimentão, abobrinha, abóbora, berinjela, espinafre, alface, cogumelo, mandioca, gengibre,
  salsinha, coentro, manjericão, hortelã, alecrim, cheiro verde,

  mela, mele, fragole, arancia, arance, succo di limone, cipolla, aglio, porro, carota, sedano, cavolo, cavolfiore,
  cetriolo, pomodoro, pomodorini, peperone, peperoni, peperoncino, zucchine, zucca, melanzana, melanzane, spinaci,
  insalata, funghi, finocchio, carciofi, zenzero, prezzemolo, basilico, rosmarino, salvia, timo, erba cipollina,
  patatine novelle,

  løg, hvidløg, rødløg, lök, vitlök, rödlök, hvitløk, gulerod, gulerødder, morot, morötter, kartofler, potatis, tomater,
  gurka, agurk, persille, persilja, løk, rødløk, vårløk, forårsløg, salladslök, purjolök, porrer, purre, gulrot,
  gulrøtter, potet, poteter, blomkål, hvidkål, vitkål, grønkål, grönkål, spidskål, spenat, sallad, svamp, sopp, ingefær,
  ingefära, mynte, mynta, dild, timian, timjan, basilika, purløg, gräslök, æble, æbler, äpple, äpplen, eple, epler,
  sitron, appelsin, apelsin, banan, bananer, jordbær, jordgubbar, hindbær, hallon, blåbær, blåbär, lingon, rabarber,

  cebula, cebule, cebuli, czosnek, czosnku, ziemniaki, ziemniaków, marchew, marchewka, marchewki, pomidor, pomidory,
  pomidorów, ogórek, ogórki, kapusta, kapusty, pieczarki, pieczarek, pietruszka, pietruszki, koperek, koperku, jabłka,
  cytryna, cytryny, hagyma, burgonya, krumpli, répa, paradicsom, uborka, káposzta, gomba, petrezselyem, alma, citrom`
