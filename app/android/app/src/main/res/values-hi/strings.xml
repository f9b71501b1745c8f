<resources>
    <string name="notification_channel_name">क्लास की सूचनाएँ</string>
</resources>
