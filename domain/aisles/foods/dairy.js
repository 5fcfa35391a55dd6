export const DAIRY = `
  milk, buttermilk, kefir, cream, creamer, half and half, crema, crème, crème fraîche, yogurt,
  skyr, labneh, quark, curd, custard, eggnog, butter, ghee, margarine, spread, egg, yolk, egg white, egg wash, cheese,
  cheese blend, asiago, brie, burrata, camembert, cheddar, chèvre, colby, comté, cotija, edam, emmental, emmentaler,
  feta, fontina, gorgonzola, gouda, grana, gruyère, halloumi, havarti, monterey jack, pepper jack, manchego,
  mascarpone, mozzarella, bocconcini, muenster, paneer, parmesan, parmigiano, pecorino, provolone, queso, raclette,
  reblochon, ricotta, romano, roquefort, stilton, taleggio, velveeta, hummus, tzatziki, crescent roll, biscuit dough,
  cookie dough, fresh yeast,

  milch, sahne, rahm, schmand, joghurt, käse, ei, eigelb, eiweiß, melk, slagroom, kookroom, zure room, butterschmalz,
  boter, kaas, kwark, eieren, eidooier, eiwit, eiwitten, lait, beurre, yaourt, fromage, œuf, leche, nata, mantequilla,
  yogur, huevo, yema, leite, manteiga, margarina, iogurte, queijo, requeijão, mussarela, parmesão, ovo, gema, latte,
  panna, burro, formaggio, uovo, tuorlo, tuorli, albume, albumi, æg, ägg, mælk, mjölk, smør, smör, fløde, grädde, ost,
  fløte, rømme, gräddfil, æggeblomme, æggeblommer, æggehvider, äggula, äggulor, jajko, jajka, jajek, mleko, mleka,
  masło, masła, śmietana, śmietany, ser, sera, twaróg, twarogu, jogurt, jogurtu, tojás, tej, vaj, tejföl, tejszín,
  sajt, túró`
