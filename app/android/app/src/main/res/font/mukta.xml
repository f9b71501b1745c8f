<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
    <font app:font="@font/mukta_regular" app:fontStyle="normal" app:fontWeight="400" />
    <font app:font="@font/mukta_semibold" app:fontStyle="normal" app:fontWeight="600" />
</font-family>
