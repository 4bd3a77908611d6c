<resources>
    <color name="app_background">#FFFFFF</color>
    <color name="app_primary">#002682</color>
    <color name="ic_launcher_background">#002682</color>
</resources>
