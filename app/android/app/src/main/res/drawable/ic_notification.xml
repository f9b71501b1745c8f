<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <group android:translateX="-19" android:translateY="-18">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M32,23h34a4,4 0,0 1,4 4v42a4,4 0,0 1,-4 4h-34a4,4 0,0 1,-4 -4v-42a4,4 0,0 1,4 -4z M36.25,23h3.5v50h-3.5z M45,35.25h17v3.5h-17z M45,46.25h17v3.5h-17z M45,57.25h10v3.5h-10z" />
    </group>
</vector>
