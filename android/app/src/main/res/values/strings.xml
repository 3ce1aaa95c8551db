<resources>
    <string name="app_name">Amberclip</string>
</resources>
