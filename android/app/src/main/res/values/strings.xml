<resources>
    <string name="app_name">Kokoden</string>
</resources>
