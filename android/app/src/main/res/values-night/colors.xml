<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="platen_accent">@color/platen_light_blue</color>
</resources>
