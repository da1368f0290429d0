<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="150" android:viewportHeight="150">
    <group android:translateX="25" android:translateY="25">
        <path android:strokeColor="#FFFFFF" android:strokeWidth="6" android:pathData="M68 26H43a12 12 0 0 0 0 24h14a12 12 0 0 1 0 24H32" />
        <path android:fillColor="#FFFFFF" android:pathData="M60.5,26a7.5,7.5 0 1,0 15,0a7.5,7.5 0 1,0 -15,0M42.5,50a7.5,7.5 0 1,0 15,0a7.5,7.5 0 1,0 -15,0M24.5,74a7.5,7.5 0 1,0 15,0a7.5,7.5 0 1,0 -15,0" />
    </group>
</vector>
