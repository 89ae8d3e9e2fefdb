<resources>
    <string name="app_name">Sumbi</string>
</resources>
