<!doctype html>
<html lang="en">
  <head>
    <title>Red lentil soup | The Sample Kitchen</title>
    <script type="application/ld+json">
      {
        "@context": "https://schema.org",
        "@type": "Recipe",
        "name": "Red lentil soup",
        "image": "/lentil-soup.jpg",
        "author": { "@type": "Organization", "name": "The Sample Kitchen" },
        "recipeYield": "4 servings",
        "totalTime": "PT35M",
        "suitableForDiet": "https://schema.org/VegetarianDiet",
        "recipeIngredient": ["250 g red lentils", "1 onion, finely chopped", "2 carrots", "1 l vegetable stock", "2 tbsp crème fraîche"],
        "recipeInstructions": [
          { "@type": "HowToStep", "text": "Soften the onion and the carrots in a large pan." },
          { "@type": "HowToStep", "text": "Add the lentils and the stock, and simmer for 20 minutes." },
          { "@type": "HowToStep", "text": "Blend until smooth and serve with the crème fraîche." }
        ]
      }
    </script>
  </head>
  <body>
    <nav><a href="/">The Sample Kitchen</a></nav>
    <main>
      <h1>Red lentil soup</h1>
      <img src="/lentil-soup.jpg" alt="A bowl of orange soup" />
      <p>Serves 4</p>
      <h2>Ingredients</h2>
      <ul>
        <li>250 g red lentils</li>
        <li>1 onion, finely chopped</li>
        <li>2 carrots</li>
        <li>1 l vegetable stock</li>
        <li>2 tbsp crème fraîche</li>
      </ul>
      <h2>Method</h2>
      <ol>
        <li>Soften the onion and the carrots in a large pan.</li>
        <li>Add the lentils and the stock, and simmer for 20 minutes.</li>
        <li>Blend until smooth and serve with the crème fraîche.</li>
      </ol>
    </main>
  </body>
</html>
