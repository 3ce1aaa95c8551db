<?xml version="1.0" encoding="utf-8"?>
<!-- Written by npm run generate:icons. -->
<resources>
    <color name="background">#F7F2E9</color>
    <color name="accent">#80530A</color>
    <color name="icon_background">#181614</color>
</resources>
