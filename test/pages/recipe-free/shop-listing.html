<!doctype html>
<html lang="en"><head><title>Baking aisle</title></head><body><h1>Baking aisle</h1><ul><li>1 kg plain flour £0.90</li><li>500 g caster sugar £1.10</li><li>250 g butter £2.30</li><li>6 eggs £1.80</li></ul><p>Add flour, sugar, butter and eggs to your basket, and place your order in minutes.</p></body></html>
