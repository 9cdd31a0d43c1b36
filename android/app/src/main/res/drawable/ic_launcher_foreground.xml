<?xml version="1.0" encoding="utf-8"?>
<!-- The drawing of web/public/icon.svg, shrunk into the launcher's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.8" android:scaleY="0.8">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M39,30h30a13,13 0 0 1 13,13v16a13,13 0 0 1 -13,13H52L38,83V72A13,13 0 0 1 26,59V43A13,13 0 0 1 39,30z" />
        <path
            android:strokeColor="@color/brand"
            android:strokeWidth="5"
            android:strokeLineCap="round"
            android:pathData="M38,60h9c10,0 3,-16 13,-16h8" />
        <path
            android:fillColor="@color/brand"
            android:pathData="M62.5,44a5.5,5.5 0 1 0 11,0a5.5,5.5 0 1 0 -11,0z" />
    </group>
</vector>
