<resources>
    <string name="app_name">पर्ची</string>
</resources>
