// Words that move a food to another aisle, whatever it is.
export const FROZEN_WORDS = `
  frozen, tk, tiefgekühlt, tiefgekühlte, gefroren, gefrorene, diepvries, surgelé, surgelée, congelé, congelado,
  congelada, surgelato, surgelati, frosne, frossen, fryst, frysta`

export const PRESERVED_WORDS = `
  canned, tinned, jarred, dried, sundried, dehydrated, desiccated, powdered, instant, pickled, preserved, candied,
  crystallized, crystallised, getrocknet, getrocknete, getrockneter, gedroogd, gedroogde, séché, séchée, poudre,
  triturado, polvo, pó, polvere, secchi, secco, tørret, tørrede, tørket, torkad, torkade`

// These turn produce into a spice, but leave meat where it is.
export const GROUND_WORDS = `
  ground, dry, rubbed, marinated, gemahlen, gemahlener, gemalen, moulu, moulue, molido, molida, seco, seca, moído,
  moída, stødt, malen, malet`

export const PREPOSITIONS =
  'of, in, with, for, from, on, mit, met, de, d, du, au, aux, à, en, con, com, sin, sem, do, di, al'
