<resources>
    <string name="app_name">Troyline</string>
</resources>
