<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- ML Kit's metrics uploader would merge this in. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
