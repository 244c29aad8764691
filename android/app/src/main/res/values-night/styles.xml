<resources>
    <style name="DatePickerStyle" parent="android:Widget.Material.DatePicker">
        <item name="android:headerBackground">@color/gable_brand</item>
    </style>
</resources>
