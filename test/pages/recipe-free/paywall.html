<!doctype html>
<html lang="en"><head><title>Plum tart</title></head><body><script type="application/ld+json">{"@type":"Recipe","name":"Plum tart","recipeYield":"8"}</script><h1>Plum tart</h1><h2>Ingredients</h2><p>Subscribe to see this recipe and 5,000 more.</p><ul><li>1 month free</li><li>2 newsletters a week</li></ul></body></html>
