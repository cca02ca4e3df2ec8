<resources>
    <string name="app_name">GalliHaat</string>
</resources>
