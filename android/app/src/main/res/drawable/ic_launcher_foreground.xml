<?xml version="1.0" encoding="utf-8"?>
<!-- The same paths as assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#D9AF79"
        android:pathData="M34 33.5L74 33.5A5 5 0 0 1 79 38.5L79 69.5A5 5 0 0 1 74 74.5L34 74.5A5 5 0 0 1 29 69.5L29 38.5A5 5 0 0 1 34 33.5Z" />
    <path
        android:fillColor="#C2955A"
        android:pathData="M49.5 33.5H58.5V74.5H49.5Z" />
    <group android:pivotX="54" android:pivotY="54" android:rotation="-5">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M38.3 42L69.7 42A2.8 2.8 0 0 1 72.5 44.8L72.5 63.2A2.8 2.8 0 0 1 69.7 66L38.3 66A2.8 2.8 0 0 1 35.5 63.2L35.5 44.8A2.8 2.8 0 0 1 38.3 42Z" />
        <path
            android:fillColor="#2B3A8F"
            android:pathData="M41.6 46.2L55.4 46.2A1.6 1.6 0 0 1 55.4 49.4L41.6 49.4A1.6 1.6 0 0 1 41.6 46.2Z" />
        <path
            android:fillColor="#B4BCD0"
            android:pathData="M41.4 52.6L66.6 52.6A1.4 1.4 0 0 1 66.6 55.4L41.4 55.4A1.4 1.4 0 0 1 41.4 52.6Z" />
        <path
            android:fillColor="#2B3A8F"
            android:pathData="M41.6 58.6L50.4 58.6A1.6 1.6 0 0 1 50.4 61.8L41.6 61.8A1.6 1.6 0 0 1 41.6 58.6Z" />
    </group>
</vector>
