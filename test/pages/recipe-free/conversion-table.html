<!doctype html>
<html lang="en"><head><title>Cups to grams</title></head><body><h1>Cups to grams</h1><h2>Ingredients</h2><ul><li>1 cup flour = 125 g</li><li>1 cup sugar = 200 g</li><li>1 cup butter = 227 g</li></ul><h2>Method</h2><p>Pour the flour or sugar into the cup, level it with a knife and weigh it.</p></body></html>
