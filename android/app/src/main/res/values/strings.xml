<resources>
    <string name="app_name">Sprachweg</string>
</resources>
