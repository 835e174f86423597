<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:strokeColor="@color/action"
        android:strokeWidth="2"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:pathData="M12 22C8 18.5 4 14.5 4 10a8 8 0 0 1 16 0C20 14.5 16 18.5 12 22zM8.5 10.2L11 12.7L15.5 8" />
</vector>
