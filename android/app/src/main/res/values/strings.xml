<resources>
    <string name="app_name">Quillseal</string>
</resources>
