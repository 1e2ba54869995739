<resources>
    <string name="app_name">Dutymark</string>
</resources>
