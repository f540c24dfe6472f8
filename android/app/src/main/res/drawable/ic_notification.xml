<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group
        android:pivotX="48"
        android:pivotY="48"
        android:scaleX="1.25"
        android:scaleY="1.25">
        <path
            android:pathData="M17.5,26a6.5,6.5 0 1 0 13,0a6.5,6.5 0 1 0 -13,0z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="5" />
        <path
            android:pathData="M24,32v31a12,12 0 0 0 24,0V33a12,12 0 0 1 24,0v19"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="7" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M68.5,52a3.5,3.5 0 1 0 7,0a3.5,3.5 0 1 0 -7,0z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M62,69a10,10 0 1 0 20,0a10,10 0 1 0 -20,0z" />
    </group>
</vector>
