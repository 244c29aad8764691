<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorPrimary">@color/gable_brand</item>
        <item name="colorAccent">@color/gable_primary</item>
        <item name="android:windowBackground">@color/gable_background</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="alertDialogTheme">@style/AlertDialogTheme</item>
        <item name="android:datePickerDialogTheme">@style/DatePickerDialogTheme</item>
    </style>

    <!-- Picker opens an AppCompat alert dialog. -->
    <style name="AlertDialogTheme" parent="Theme.AppCompat.DayNight.Dialog.Alert">
        <item name="colorAccent">@color/gable_primary</item>
        <item name="android:windowBackground">@drawable/dialog_background</item>
    </style>

    <style name="DatePickerDialogTheme" parent="Theme.AppCompat.DayNight.Dialog">
        <item name="colorAccent">@color/gable_primary</item>
        <item name="android:windowBackground">@drawable/dialog_background</item>
        <item name="android:datePickerStyle">@style/DatePickerStyle</item>
    </style>

    <style name="DatePickerStyle" parent="android:Widget.Material.Light.DatePicker">
        <item name="android:headerBackground">@color/gable_brand</item>
    </style>

    <style name="BootTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/bootsplash_background</item>
        <item name="bootSplashLogo">@drawable/bootsplash_logo</item>
        <item name="darkContentBarsStyle">false</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>
</resources>
