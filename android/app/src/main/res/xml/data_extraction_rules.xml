<!-- AsyncStorage's database holds the last position and the install id. From Android 12,
     allowBackup="false" disables cloud backups but not device-to-device transfers. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="database" path="." />
    </cloud-backup>
    <device-transfer>
        <exclude domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
