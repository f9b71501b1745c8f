<!-- The notebook of app/web/public/icon.svg. Its lines are cut out, so that it also serves as the themed icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="23" android:translateY="24">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M32,23h34a4,4 0,0 1,4 4v42a4,4 0,0 1,-4 4h-34a4,4 0,0 1,-4 -4v-42a4,4 0,0 1,4 -4z M36.25,23h3.5v50h-3.5z M45,35.25h17v3.5h-17z M45,46.25h17v3.5h-17z M45,57.25h10v3.5h-10z" />
    </group>
</vector>
