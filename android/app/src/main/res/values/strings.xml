<resources>
    <string name="app_name">Inningbook</string>
</resources>
