export const FROZEN = `
  ice, ice cream, gelato, sorbet, sherbet, pea, petit pois, edamame, lima bean, corn kernel, fries, french fry,
  oven chip, hash brown, tater tot, fish finger, fish stick, pastry, phyllo, filo, phyllo dough, pie crust, pie shell,
  piecrust, pie dough, whipped topping, cool whip, wonton wrapper, dumpling wrapper, spring roll wrapper,
  egg roll wrapper,

  erbse, blätterteig, eiswürfel, vanilleeis, doperwten, bladerdeeg, ijs, glace, glaçon, pâte feuilletée, guisante,
  helado, hielo, hojaldre, ervilha, sorvete, gelo, piselli, ghiaccio, pasta sfoglia`
