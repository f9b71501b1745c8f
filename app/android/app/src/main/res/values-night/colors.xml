<resources>
    <color name="accent">#F2A3B3</color>
</resources>
