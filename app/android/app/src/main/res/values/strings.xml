<resources>
    <string name="app_name" translatable="false">Hamdigi</string>
</resources>
