<resources>
    <string name="app_name">Tramo</string>
</resources>
