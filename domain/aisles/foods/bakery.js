export const BAKERY = `
  bread, loaf, baguette, bagel, bap, brioche, bun, challah, chapati, ciabatta, croissant, crostini, crumpet, doughnut,
  donut, flatbread, focaccia, lavash, muffin, naan, pancake, panettone, pita, pitta, pizza base, pizza crust, dough,
  pumpernickel, roll, roti, scone, sourdough, toast, tortilla, wrap, cake,

  brot, brötchen, teig, brood, broodje, deeg, pain, pâte brisée, pan de molde, barra de pan, pan blanco, pan duro,
  pão, pane, brød, bröd, rugbrød, boller, chleb, chleba, kenyér`
