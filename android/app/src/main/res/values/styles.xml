<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="colorPrimary">@color/brand</item>
        <item name="colorAccent">@color/accent</item>

        <!-- The launch screen stays until the app draws over it. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/brand</item>
        <item name="android:navigationBarColor">@color/brand</item>
        <!-- From Android 12 the system draws the launcher icon on this colour instead. -->
        <item name="android:windowSplashScreenBackground" tools:targetApi="s">@color/brand</item>
    </style>

</resources>
