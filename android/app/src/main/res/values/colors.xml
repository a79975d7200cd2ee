<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#F1F5F9</color>
    <color name="primary">#1467D8</color>
    <color name="launcher_background">#1467D8</color>
</resources>
