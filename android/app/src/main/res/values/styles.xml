<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="Theme.Tramo" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/control</item>
        <item name="android:windowBackground">@color/page</item>
        <!-- The app draws its own field borders, and AppCompat's underline can crash TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
    </style>

    <!-- Android 12 and later draw the launcher icon instead of windowBackground. -->
    <style name="Theme.Tramo.Launch">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/brand</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/brand</item>
    </style>
</resources>
