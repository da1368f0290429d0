<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="68" android:viewportHeight="68">
    <group android:translateX="-16" android:translateY="-16">
        <path android:strokeColor="#FFFFFF" android:strokeWidth="6" android:pathData="M68 26H43a12 12 0 0 0 0 24h14a12 12 0 0 1 0 24H32" />
        <path android:fillColor="#FFFFFF" android:pathData="M60.5,26a7.5,7.5 0 1,0 15,0a7.5,7.5 0 1,0 -15,0M42.5,50a7.5,7.5 0 1,0 15,0a7.5,7.5 0 1,0 -15,0M24.5,74a7.5,7.5 0 1,0 15,0a7.5,7.5 0 1,0 -15,0" />
    </group>
</vector>
