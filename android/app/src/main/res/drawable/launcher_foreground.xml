<!-- The inset keeps the mark inside the 66 dp safe zone of a 108 dp adaptive icon. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/logo_mark"
    android:inset="20%" />
