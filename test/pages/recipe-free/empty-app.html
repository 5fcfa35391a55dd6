<!doctype html>
<html lang="en"><head><title>Loading</title></head><body><div id="root"></div><script src="/app.js"></script></body></html>
