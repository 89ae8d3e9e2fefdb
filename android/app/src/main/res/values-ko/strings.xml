<resources>
    <string name="app_name">숨비</string>
</resources>
