<resources>
    <string name="app_name">DawaBahi</string>
</resources>
