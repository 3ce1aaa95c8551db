<?xml version="1.0" encoding="utf-8"?>
<!-- Written by npm run generate:icons. -->
<resources>
    <color name="background">#0C0B0A</color>
    <color name="accent">#E9B24A</color>
    <color name="icon_background">#181614</color>
</resources>
