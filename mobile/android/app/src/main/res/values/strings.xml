<resources>
    <string name="app_name">Sameroll</string>
</resources>
