<resources>
    <string name="app_name">Platen</string>
</resources>
