<resources>
    <color name="accent">#861B33</color>
    <color name="brand">#6E1428</color>
</resources>
