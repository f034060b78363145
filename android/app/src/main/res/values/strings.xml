<resources>
    <string name="app_name">Davit</string>
</resources>
