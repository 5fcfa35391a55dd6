export const PANTRY = `
  flour, meal, starch, cornmeal, semolina, polenta, grits, masa, maida, atta, besan, arrowroot, tapioca, bran, germ,
  gluten, gum, yeast, starter, soda, baking, bicarbonate, cream of, gelatin, gelatine, jell o, pectin, agar, acid,
  extract, essence, flavoring, flavouring, coloring, colouring, food color, vanilla, vanilla bean, rosewater, sugar,
  sweetener, stevia, honey, syrup, molasses, treacle, agave, nectar, jaggery, icing, frosting, fondant, marzipan,
  sprinkle, nonpareil, gummy, glitter, chocolate, cocoa, cacao, candy, caramel, toffee, butterscotch, marshmallow,
  marshmallow creme, glucose, sago, ice cream topping, dulce de leche, pudding, filling, mix, mincemeat, malt,
  shortening, lard, fat, spray, condensed milk, evaporated milk, coconut milk, coconut cream, malted milk, coconut,
  peanut butter, almond butter, nut butter, cashew butter, seed butter, apple butter, cocoa butter, coconut butter,
  cookie butter, lemon curd, chocolate spread, hazelnut spread, nutella, jam, jelly, marmalade, preserve, compote,
  mixed peel, candied peel, stem ginger, maraschino cherry, glacé cherry, cocktail cherry,

  rice, basmati, barley, buckwheat, bulgur, couscous, farro, freekeh, millet, oat, oatmeal, quinoa, rye, spelt, wheat,
  wheat berry, hominy, cereal, granola, muesli, grain, popcorn, popping corn, pasta, noodle, bucatini, cannelloni,
  ditalini, farfalle, fettuccine, fusilli, gnocchi, lasagna, lasagne, linguine, macaroni, orecchiette, orzo,
  pappardelle, penne, ramen, ravioli, rigatoni, rotini, soba, spaghetti, tagliatelle, tortellini, udon, vermicelli,
  ziti, rice paper, rice cake, crumb, panko, crouton, stuffing, cracker, biscuit, cookie, wafer, gingersnap,
  ladyfinger, amaretti, meringue, oreo, pretzel, chip, crisps, taco shell, tostada, matzo, cracker crust,

  bean, cannellini, chickpea, chick pea, garbanzo, lentil, dal, dhal, split pea, eyed pea, nut, almond, cashew,
  chestnut, hazelnut, macadamia, peanut, pecan, pepita, pistachio, walnut, walnut meat, seed, sesame, chia, flax,
  raisin, sultana, currant, date, prune, goji berry, juniper berry, allspice berry,

  oil, vinegar, balsamic, vinaigrette, dressing, sauce, ketchup, catsup, mustard, dijon, mayonnaise, mayo, aioli,
  relish, chutney, pickle, gherkin, cornichon, caper, olive, pimento, pepperoncini, sauerkraut, kimchi, horseradish,
  wasabi, salsa, pesto, tapenade, tahini, miso, soy, tamari, ponzu, aminos, mirin, hoisin, sriracha, tabasco,
  worcestershire, harissa, gochujang, doubanjiang, sambal, kecap, nam pla, tamarind, marmite, marinade, glaze, gravy,
  liquid smoke, paste, purée, passata, marinara, concentrate, brine, stock, broth, bouillon, boullion, base, consommé,
  dashi, soup, nori, kombu, seaweed, bonito, tuna, tuna fillet, anchovy, anchovy fillet, anchovy filet, sardine,
  artichoke heart, heart of palm, bamboo shoot, adobo, chipotle, chipotle chilli, chipotle pepper, ancho, ancho chilli,
  guajillo, guajillo chilli, roasted red pepper, crushed tomato, peeled tomato, stewed tomato, marzano tomato,
  crushed pineapple, fried onion, fried shallot, crispy onion, bacon bit, mushy pea, creamed corn, style corn,

  salt, pepper, peppercorn, pepper corn, spice, seasoning, rub, powder, flake, granule, blend, msg, allspice, anise,
  aniseed, ajwain, asafoetida, asafetida, bay, caraway, cardamom, cayenne, cinnamon, clove, cumin, curry, fenugreek,
  gochugaru, lavender, mace, marjoram, masala, nutmeg, oregano, paprika, pimentón, ras el hanout, saffron, savory, sumac,
  turmeric, za'atar, zaatar, mixed herb, italian herb, herbes de provence, crushed red pepper, crushed chilli,
  granulated garlic, granulated onion,

  water, seltzer, tonic, cola, lemonade, limeade, cordial, juice, cider, coffee, espresso, tea, matcha, wine,
  chardonnay, sauvignon, pinot, merlot, riesling, ouzo, coke, champagne, prosecco, sherry, port, madeira, marsala,
  vermouth, sake, beer, ale, lager, stout, brandy, cognac, calvados, kirsch, rum, vodka, gin, tequila, mezcal, whisky,
  whiskey, bourbon, scotch, liqueur, liquor, schnapps, amaretto, aperol, campari, cointreau, curaçao, grand marnier,
  kahlúa, pernod, triple sec, irish cream, crème de, bitters, grenadine,

  mehl, stärke, grieß, hefe, pulver, natron, zucker, honig, sirup, schokolade, kakao, vanille, marmelade, reis, nudel,
  flocken, brösel, linse, bohne, kichererbse, nuss, nüsse, mandel, kerne, samen, sesam, rosine, dattel, öl, essig,
  balsamico, extrakt, pfefferkörner, senf, soße, brühe, fond, tomatenmark, passierte tomaten, kokosmilch,
  erdnussbutter, thunfisch, kapern, salz, pfeffer, gewürz, zimt, muskat, kümmel, nelke, lorbeer, lorbeerblatt,
  lorbeerblätter, majoran, kurkuma, wasser, wein, bier, saft, kaffee,

  bloem, meel, gist, poeder, suiker, honing, stroop, siroop, chocolade, rijst, havermout, linzen, bonen, kikkererwten,
  noten, nootjes, pinda, amandelen, pitten, zaad, rozijnen, olie, azijn, mosterd, saus, ketjap, kokosmelk, pindakaas,
  tonijn, olijven, zout, peper, kaneel, komijn, nootmuskaat, kruidnagel, laurier, kruiden, wijn,

  farine, fécule, levure, sucre, miel, sirop, chocolat, confiture, riz, pâte, semoule, chapelure, lentille,
  pois chiches, pois chiche, haricot, noix, noisette, amande, graine, huile, vinaigre, moutarde, concentré, coulis,
  lait de coco, thon, câpre, sel, poivre, épice, cannelle, muscade, curcuma, eau, vin, bière, rhum, café,

  harina, levadura, azúcar, vainilla, arroz, fideo, espagueti, pan rallado, lenteja, alubia, frijol, frijoles, nueces,
  almendra, anacardo, pistacho, aceite, vinagre, mostaza, caldo, tomate triturado, tomate frito, leche de coco,
  leche condensada, atún, aceituna, sal, pimienta, canela, comino, azafrán, laurel, agua, vino, cerveza,

  farinha, amido, fermento, açúcar, mel, macarrão, aveia, feijão, lentilha, azeite, óleo, mostarda, molho, extrato,
  leite de coco, leite condensado, creme de leite, atum, azeitona, pimenta, cominho, louro, páprica, vinho,

  farina, lievito, zucchero, miele, cioccolato, vaniglia, riso, pangrattato, ceci, fagioli, lenticchie, noci,
  mandorle, pinoli, olio, aceto, brodo, pelati, tonno, capperi, sale, pepe, cannella, noce moscata, alloro, origano,
  acqua, gelatina, savoiardi,

  hvedemel, mjöl, sukker, socker, gær, jäst, havregryn, olja, olje, peber, peppar, sennep, senap, honning, ris,
  basmatiris, jasminris, ströbröd, stivelse, stärkelse, eddike, eddik, vinäger, ättika, buljong, tomatpuré, majonnäs,
  kanel, spidskommen, spiskummin,

  mąka, mąki, cukier, cukru, sól, soli, pieprz, pieprzu, olej, oleju, oliwa, oliwy, ryż, ryżu, makaron, makaronu,
  drożdże, drożdży, liszt, cukor, porcukor, bors, olaj, ecet, rizs, sütőpor, élesztő, csokoládé, kakaópor`

// The last letters of German compounds that are too short to be told by their last word: "Rapsöl".
export const PANTRY_ENDING = /[a-z]{4}ol$/

export const NOT_FOOD = `
  foil, paper, parchment, cling film, plastic wrap, twine, skewer, toothpick, cheesecloth, towel, toilet roll,
  kitchen roll, soap, detergent, shampoo, toothpaste, washing powder, sun cream, hand cream, shaving cream, cleaner,
  wood chip, cat food, dog food, bin bag, trash bag, battery, loo roll, küchenrolle, keukenrol, dog biscuit,
  dog treat, cat treat, fish food, bird seed, face cream, nappy cream, body butter, baby oil, cough syrup, tea light,
  laundry powder, dishwasher salt, coffee filter, egg cup`
