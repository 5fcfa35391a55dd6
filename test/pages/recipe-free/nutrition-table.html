<!doctype html>
<html lang="en"><head><title>Lentils: nutrition</title></head><body><h1>Lentils: nutrition</h1><ul><li>116 kcal</li><li>9 g protein</li><li>20 g carbohydrates</li><li>8 g fibre</li><li>0.4 g fat</li></ul><p>Lentils cook in 20 minutes and add protein and fibre to any meal.</p></body></html>
