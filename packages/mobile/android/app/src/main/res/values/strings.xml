<resources>
    <string name="app_name">Softpedal</string>
</resources>
