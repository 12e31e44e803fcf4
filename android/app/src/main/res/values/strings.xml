<resources>
    <string name="app_name">Parchi</string>
</resources>
