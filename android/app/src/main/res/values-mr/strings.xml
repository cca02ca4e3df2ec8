<resources>
    <string name="app_name">गल्लीहाट</string>
</resources>
