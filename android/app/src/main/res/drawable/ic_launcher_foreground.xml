<?xml version="1.0" encoding="utf-8"?>
<!-- The logo's symbol, inside the adaptive icon's 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.8" android:scaleY="0.8" android:translateX="20.4" android:translateY="20.4">
        <path
            android:fillColor="@android:color/white"
            android:pathData="M30,16 h24 a5,5 0 0 1 5,5 v28 a5,5 0 0 1 -5,5 h-24 a5,5 0 0 1 -5,-5 v-28 a5,5 0 0 1 5,-5 z" />
        <path
            android:pathData="M34,33 l6,6 l11,-12"
            android:strokeColor="@color/platen_blue"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.5" />
        <path
            android:fillColor="@color/platen_navy"
            android:pathData="M23.5,48 h37 a9.5,9.5 0 0 1 9.5,9.5 a9.5,9.5 0 0 1 -9.5,9.5 h-37 a9.5,9.5 0 0 1 -9.5,-9.5 a9.5,9.5 0 0 1 9.5,-9.5 z" />
        <path
            android:fillColor="@color/platen_light_blue"
            android:pathData="M57,57.5 a3,3 0 1 0 6,0 a3,3 0 1 0 -6,0 z" />
    </group>
</vector>
