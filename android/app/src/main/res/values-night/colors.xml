<resources>
    <!-- From the dark palette in src/theme/palettes.json. -->
    <color name="gable_background">#101512</color>
    <color name="gable_surface">#1A211D</color>
    <color name="gable_primary">#86CFAA</color>
    <color name="gable_brand">#1B4033</color>
</resources>
