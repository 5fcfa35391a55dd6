<!doctype html>
<html lang="en"><head><title>Just a moment</title></head><body><h1>Checking your browser</h1><p>Turn on JavaScript and cookies to continue.</p></body></html>
