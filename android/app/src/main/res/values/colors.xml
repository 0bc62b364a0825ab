<?xml version="1.0" encoding="utf-8"?>
<!-- These match src/theme/palettes.ts. -->
<resources>
    <color name="app_background">#F5F5F5</color>
    <color name="app_primary">#8A6100</color>
</resources>
