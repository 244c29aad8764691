<resources>
    <string name="app_name">Gable</string>
</resources>
