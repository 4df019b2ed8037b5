<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="primary">#C2410C</color>
    <color name="background">#F5F8FC</color>
</resources>
