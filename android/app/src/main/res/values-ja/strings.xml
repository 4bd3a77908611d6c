<resources>
    <string name="app_name">ここでん</string>
</resources>
