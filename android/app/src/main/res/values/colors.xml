<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="platen_accent">@color/platen_blue</color>
    <color name="platen_blue">#2563EB</color>
    <color name="platen_light_blue">#8AB8FF</color>
    <color name="platen_navy">#0F1E35</color>
</resources>
