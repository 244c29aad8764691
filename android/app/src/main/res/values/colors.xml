<resources>
    <color name="bootsplash_background">#173B2F</color>
    <color name="launcher_background">#173B2F</color>

    <!-- From the light palette in src/theme/palettes.json. -->
    <color name="gable_background">#F7F4EE</color>
    <color name="gable_surface">#FFFFFF</color>
    <color name="gable_primary">#1F5A45</color>
    <color name="gable_brand">#173B2F</color>
</resources>
