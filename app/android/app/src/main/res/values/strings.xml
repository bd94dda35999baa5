<resources>
    <string name="app_name">Sensor Alert</string>
    <string name="listener_channel">Link to the server</string>
</resources>
