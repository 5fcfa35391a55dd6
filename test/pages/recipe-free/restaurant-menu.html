<!doctype html>
<html lang="en"><head><title>Dinner menu</title></head><body><h1>Dinner menu</h1><ul><li>250 g rump steak, chips 24 €</li><li>500 g mussels in cider 19 €</li><li>200 g cod, brown butter 22 €</li></ul><p>We cook the steak, the mussels and the cod to order, and serve until ten.</p></body></html>
