<?xml version="1.0" encoding="utf-8"?>
<!-- The 84 dp logo, centered on the 288 dp canvas of Android 12's splash screen. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group android:translateX="102" android:translateY="102">
        <path
            android:fillColor="@color/platen_blue"
            android:pathData="M24,0 h36 a24,24 0 0 1 24,24 v36 a24,24 0 0 1 -24,24 h-36 a24,24 0 0 1 -24,-24 v-36 a24,24 0 0 1 24,-24 z" />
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
