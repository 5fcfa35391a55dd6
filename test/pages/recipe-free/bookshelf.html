<!doctype html>
<html lang="en"><head><title>Build a bookshelf</title></head><body><h1>Build a bookshelf</h1><h2>What you need</h2><ul><li>4 pine boards</li><li>16 screws</li><li>1 sheet of sandpaper</li></ul><h2>Instructions</h2><ol><li>Sand the boards with the sandpaper.</li><li>Drill the boards and drive in the screws.</li></ol></body></html>
