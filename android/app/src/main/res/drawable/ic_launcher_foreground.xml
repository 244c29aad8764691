<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1600"
    android:viewportHeight="1600">
    <group android:translateX="288" android:translateY="288">
        <path
            android:pathData="M512,300L732,490V800l-55,-42l-55,42l-55,-42l-55,42l-55,-42l-55,42l-55,-42l-55,42V490Z"
            android:fillColor="#F7F4EE"
            android:strokeColor="#F7F4EE"
            android:strokeWidth="16"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M214,462L512,204L810,462"
            android:strokeColor="#EDBB5B"
            android:strokeWidth="58"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M398,548H626M398,644H548"
            android:strokeColor="#173B2F"
            android:strokeWidth="40"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
