<!doctype html>
<html lang="en"><head><title>Open thread</title></head><body><h1>Open thread</h1><p>Tell us what you are reading this week.</p><section id="comments"><p>Ingredients</p><ul><li>200 g flour</li><li>2 eggs</li><li>300 ml milk</li></ul><p>Method</p><p>Whisk the flour, the eggs and the milk, and fry in a hot pan.</p></section></body></html>
