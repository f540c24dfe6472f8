<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/brand" />
    <item
        android:width="144dp"
        android:height="144dp"
        android:drawable="@drawable/logo_mark"
        android:gravity="center" />
</layer-list>
