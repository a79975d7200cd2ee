<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#0D1117</color>
    <color name="primary">#00E592</color>
</resources>
