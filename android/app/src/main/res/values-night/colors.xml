<resources>
    <color name="app_background">#0B1020</color>
    <color name="app_primary">#B3C3FF</color>
</resources>
