const lines = text => text.split('\n').map(line => line.trim())

const recipe = (title, baseServings, totalMinutes, ingredients, steps) => ({
  title,
  baseServings,
  totalMinutes,
  ingredients: lines(ingredients).map(rawText => ({ rawText })),
  steps: lines(steps),
})

/** The sample recipes, under the names of their pictures. */
export const RECIPES = {
  shakshuka: recipe(
    'Shakshuka with feta',
    4,
    35,
    `2 tbsp olive oil
    1 onion, sliced
    2 red peppers, sliced
    3 cloves garlic, crushed
    2 tsp ground cumin
    2 tsp smoked paprika
    800 g chopped tomatoes
    5 eggs
    100 g feta
    1 bunch parsley`,
    `Soften the onion and peppers in the oil in a wide pan, about 10 minutes.
    Stir in the garlic and spices for a minute, then add the tomatoes and a good pinch of salt. Simmer until a spoon leaves a trail, about 12 minutes.
    Make five hollows and crack an egg into each. Cover and cook gently for 6 minutes, until the whites are set.
    Crumble over the feta, scatter with parsley and bring the pan to the table.`,
  ),
  dal: recipe(
    'Coconut red lentil dal',
    4,
    40,
    `2 tbsp vegetable oil
    1 onion, finely chopped
    4 cloves garlic, sliced
    30 g fresh ginger, grated
    2 tsp ground cumin
    1 tsp ground turmeric
    300 g red lentils, rinsed
    400 ml coconut milk
    700 ml water
    1 lime
    1 red chilli, sliced`,
    `Fry the onion in the oil until golden. Add the garlic, ginger and spices and stir for 2 minutes.
    Add the lentils, the water and all but a spoonful of the coconut milk. Simmer for 25 minutes, stirring now and then.
    Season well with salt and lime juice. Finish with the last of the coconut milk and the chilli.`,
  ),
  pesto: recipe(
    'Pesto spaghetti with sweet tomatoes',
    4,
    20,
    `400 g spaghetti
    80 g fresh basil
    40 g pine nuts, toasted
    1 clove garlic
    60 g parmesan, grated
    6 tbsp olive oil
    250 g cherry tomatoes, halved`,
    `Boil the spaghetti in well-salted water.
    Meanwhile, blend the basil, pine nuts, garlic and oil to a rough paste. Stir in most of the parmesan.
    Drain the pasta, keeping a mug of its water. Off the heat, toss it with the pesto and enough water to make it glossy.
    Fold in the tomatoes and top with the rest of the parmesan.`,
  ),
  pizza: recipe(
    'Friday night margherita',
    4,
    150,
    `500 g bread flour
    7 g dried yeast
    2 tsp salt
    325 ml warm water
    2 tbsp olive oil
    400 g chopped tomatoes
    250 g mozzarella, torn
    20 g fresh basil`,
    `Knead the flour, yeast, salt and water for 8 minutes. Cover and leave for 2 hours, until doubled.
    Heat the oven as high as it goes, with a heavy tray inside. Drain the tomatoes and crush them with the oil.
    Stretch a quarter of the dough thin on baking paper. Spread with tomato and dot with mozzarella.
    Slide it onto the hot tray and bake for 7 to 9 minutes. Add basil, and eat while the next one bakes.`,
  ),
  pancakes: recipe(
    'Blueberry buttermilk pancakes',
    4,
    25,
    `250 g flour
    2 tsp baking powder
    2 tbsp sugar
    2 eggs
    400 ml buttermilk
    50 g butter, melted
    200 g blueberries
    4 tbsp maple syrup`,
    `Mix the flour, baking powder and sugar. Whisk in the eggs, buttermilk and half the butter, leaving a few lumps.
    Brush a pan with butter over a medium heat. Ladle in the batter and drop a few berries on each pancake.
    Turn when bubbles stay open, after about 2 minutes, and cook for a minute more. Serve with the syrup.`,
  ),
  salad: recipe(
    'Big Greek salad',
    2,
    15,
    `4 tomatoes, cut into wedges
    1 cucumber, thickly sliced
    ½ red onion, thinly sliced
    80 g black olives
    200 g feta
    4 tbsp olive oil
    1 tbsp red wine vinegar
    1 tsp dried oregano`,
    `Salt the tomatoes and leave them for 10 minutes. Soak the onion in the vinegar meanwhile.
    Toss both with the cucumber, olives and most of the oil.
    Break the feta on top, and finish with the oregano and the rest of the oil.`,
  ),
  soup: recipe(
    'Roast squash soup',
    6,
    60,
    `1 butternut squash, peeled and cubed
    2 carrots, chopped
    1 onion, quartered
    4 cloves garlic
    3 tbsp olive oil
    1.2 l vegetable stock
    100 ml double cream
    3 tbsp pumpkin seeds`,
    `Heat the oven to 200°C. Toss the vegetables and garlic with the oil and roast for 40 minutes, until browned at the edges.
    Simmer them in the stock for 5 minutes, then blend until smooth. Season.
    Toast the seeds in a dry pan. Serve the soup with a swirl of cream and the seeds on top.`,
  ),
  salmon: recipe(
    'Miso salmon rice bowls',
    2,
    25,
    `150 g sushi rice
    2 salmon fillets
    2 tbsp white miso
    1 tbsp honey
    1 tbsp soy sauce
    100 g frozen edamame
    1 avocado, sliced
    ½ cucumber, sliced
    2 spring onions, sliced`,
    `Rinse and cook the rice. Boil the edamame for 3 minutes.
    Mix the miso, honey and soy sauce, and spread it over the salmon.
    Grill for 8 to 10 minutes, until the glaze blisters and the fish flakes.
    Divide the rice between bowls and arrange everything on top.`,
  ),
  chilli: recipe(
    'Smoky black bean chilli',
    6,
    50,
    `2 tbsp olive oil
    2 onions, chopped
    2 sweet potatoes, diced
    3 cloves garlic, crushed
    1 tbsp ground cumin
    2 tbsp chipotle paste
    800 g chopped tomatoes
    3 cans black beans
    150 g frozen sweetcorn
    150 ml sour cream
    1 avocado, sliced`,
    `Brown the onions in the oil. Add the sweet potatoes, garlic, cumin and chipotle and stir for 2 minutes.
    Add the tomatoes, and the beans with their liquid. Simmer for 35 minutes, until thick.
    Stir in the sweetcorn for the last 5 minutes. Season, and serve with sour cream and avocado.`,
  ),
  risotto: recipe(
    'Mushroom risotto',
    4,
    40,
    `60 g butter
    400 g mushrooms, sliced
    1 onion, finely chopped
    2 cloves garlic, crushed
    320 g risotto rice
    150 ml white wine
    1.2 l vegetable stock, hot
    60 g parmesan, grated`,
    `Fry the mushrooms hard in a third of the butter until deep brown, and set them aside.
    Soften the onion and garlic in another third. Stir in the rice, then the wine, and let it bubble away.
    Add the stock a ladle at a time, stirring, for about 18 minutes.
    Beat in the parmesan and the last of the butter. Rest for 2 minutes and top with the mushrooms.`,
  ),
  traybake: recipe(
    'Lemon and rosemary chicken traybake',
    4,
    60,
    `6 chicken thighs, skin on
    800 g new potatoes, halved
    2 red onions, cut into wedges
    2 lemons
    6 cloves garlic
    4 sprigs rosemary
    3 tbsp olive oil`,
    `Heat the oven to 210°C. Slice one lemon and juice the other.
    Toss everything in a roasting tin with plenty of salt and pepper, and set the chicken on top, skin up.
    Roast for 45 to 50 minutes, until the skin is crisp and the chicken is cooked through. Spoon the juices over.`,
  ),
  tart: recipe(
    'Sunday apple tart',
    8,
    80,
    `200 g flour
    130 g butter, cold
    70 g sugar
    1 egg
    6 apples, cored and thinly sliced
    3 tbsp apricot jam`,
    `Rub 100 g of the butter into the flour with a spoonful of the sugar. Bind with the egg and chill for 20 minutes.
    Heat the oven to 190°C. Roll out the pastry and line a 24 cm tin.
    Overlap the apples in rings. Dot with the rest of the butter and sprinkle with the sugar.
    Bake for 45 minutes, until the edges darken. Brush with warmed jam.`,
  ),
}
