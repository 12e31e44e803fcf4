<?xml version="1.0" encoding="utf-8"?>
<!-- For themed icons: the parcel, with the tape and the slip cut out of it. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#000000"
        android:fillType="evenOdd"
        android:pathData="M34 33.5L74 33.5A5 5 0 0 1 79 38.5L79 69.5A5 5 0 0 1 74 74.5L34 74.5A5 5 0 0 1 29 69.5L29 38.5A5 5 0 0 1 34 33.5Z
            M49.5 33.5H58.5V39.11L49.5 39.89Z
            M49.5 74.5H58.5V68.11L49.5 68.89Z
            M37.31 43.41L68.59 40.68A2.8 2.8 0 0 1 71.63 43.22L73.23 61.55A2.8 2.8 0 0 1 70.69 64.59L39.41 67.32A2.8 2.8 0 0 1 36.37 64.78L34.77 46.45A2.8 2.8 0 0 1 37.31 43.41Z
            M40.97 47.31L54.71 46.11A1.6 1.6 0 0 1 54.99 49.3L41.25 50.5A1.6 1.6 0 0 1 40.97 47.31Z
            M41.33 53.7L66.43 51.51A1.4 1.4 0 0 1 66.67 54.3L41.57 56.49A1.4 1.4 0 0 1 41.33 53.7Z
            M42.05 59.66L50.81 58.9A1.6 1.6 0 0 1 51.09 62.08L42.33 62.85A1.6 1.6 0 0 1 42.05 59.66Z" />
</vector>
