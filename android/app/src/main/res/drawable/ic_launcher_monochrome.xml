<?xml version="1.0" encoding="utf-8"?>
<!-- The themed icon. The launcher uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.8" android:scaleY="0.8" android:translateX="20.4" android:translateY="20.4">
        <path
            android:fillColor="@android:color/white"
            android:fillType="evenOdd"
            android:pathData="M30,16 h24 a5,5 0 0 1 5,5 v24.5 h-34 v-24.5 a5,5 0 0 1 5,-5 z M32.41,32.59 a2.25,2.25 0 0 1 3.18,-3.18 l4.34,4.34 l9.41,-10.27 a2.25,2.25 0 0 1 3.32,3.04 l-11,12 a2.25,2.25 0 0 1 -3.25,0.07 z" />
        <path
            android:fillColor="@android:color/white"
            android:fillType="evenOdd"
            android:pathData="M23.5,48 h37 a9.5,9.5 0 0 1 9.5,9.5 a9.5,9.5 0 0 1 -9.5,9.5 h-37 a9.5,9.5 0 0 1 -9.5,-9.5 a9.5,9.5 0 0 1 9.5,-9.5 z M57,57.5 a3,3 0 1 0 6,0 a3,3 0 1 0 -6,0 z" />
    </group>
</vector>
