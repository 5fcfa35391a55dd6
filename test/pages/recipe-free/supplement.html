<!doctype html>
<html lang="en"><head><title>Night-time capsules</title></head><body><h1>Night-time capsules</h1><h2>Ingredients</h2><ul><li>200 mg valerian extract</li><li>100 mg hop extract</li><li>50 mg lemon balm</li><li>10 mg camomile</li></ul><h2>Directions</h2><p>Take one capsule with a glass of water before going to bed.</p></body></html>
