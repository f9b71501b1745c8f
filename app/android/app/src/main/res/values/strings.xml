<resources>
    <string name="app_name" translatable="false">Tuition</string>
    <string name="notification_channel_name">Class updates</string>
</resources>
