<resources>
    <string name="app_name">Tuition</string>
</resources>
