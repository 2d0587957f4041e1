<resources>
    <string name="app_name">Mintgauge</string>
</resources>
