<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="720"
    android:viewportHeight="720">
    <group android:translateX="-152" android:translateY="-128">
        <path
            android:pathData="M512,300L732,490V800l-55,-42l-55,42l-55,-42l-55,42l-55,-42l-55,42l-55,-42l-55,42V490ZM398,528H626a20,20 0 0 1 0,40H398a20,20 0 0 1 0,-40ZM398,624H548a20,20 0 0 1 0,40H398a20,20 0 0 1 0,-40Z"
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd" />
        <path
            android:pathData="M214,462L512,204L810,462"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="58"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
