<!doctype html>
<html lang="en"><head><title>Oat face cream</title></head><body><h1>Oat face cream, 50 ml</h1><div class="ingredients"><p>Aqua, glycerin, oat kernel oil, shea butter, cetyl alcohol, xanthan gum.</p></div><div class="directions"><p>Spread a little over clean skin, morning and evening.</p></div></body></html>
