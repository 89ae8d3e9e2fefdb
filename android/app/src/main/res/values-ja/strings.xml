<resources>
    <string name="app_name">スンビ</string>
</resources>
