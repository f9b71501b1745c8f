<resources>

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Continues the splash screen until the first screen is drawn. -->
        <item name="android:windowBackground">@color/brand</item>
        <!-- The text cursor and the selection handles -->
        <item name="colorAccent">@color/accent</item>
    </style>

    <style name="SplashTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/splash</item>
        <item name="android:statusBarColor">@color/brand</item>
    </style>

</resources>
