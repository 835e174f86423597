<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:strokeColor="@color/on_alarm"
        android:strokeWidth="2"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:pathData="M7 17V12a5 5 0 0 1 10 0V17M5 17H19V21H5zM12 2V3.5M4.5 5L5.6 6.1M19.5 5L18.4 6.1M12 12V17" />
</vector>
