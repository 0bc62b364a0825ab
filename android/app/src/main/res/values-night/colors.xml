<?xml version="1.0" encoding="utf-8"?>
<!-- These match src/theme/palettes.ts. -->
<resources>
    <color name="app_background">#121212</color>
    <color name="app_primary">#E9B949</color>
</resources>
