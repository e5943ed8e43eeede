<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Tints the text cursor and the date and time dialogs. -->
        <item name="colorAccent">@color/platen_accent</item>
        <!-- AppCompat's default drawable can crash a TextInput; see the replacement's comment. -->
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- The launch screen, visible until the first React render. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/platen_navy</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/platen_navy</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/launch_logo</item>
    </style>
</resources>
