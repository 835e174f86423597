<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M32 3C21.5 3 13.5 11 13.5 21.3c0 12.2 12.6 22 18.5 27.2 5.9-5.2 18.5-15 18.5-27.2C50.5 11 42.5 3 32 3zM32 11.5l9.5 8.3V30h-6.3v-6.5h-6.4V30h-6.3V19.8z" />
    <path
        android:strokeColor="#FFFFFF"
        android:strokeWidth="3.5"
        android:strokeLineCap="round"
        android:pathData="M8 56q4-4 8 0t8 0t8 0t8 0t8 0t8 0" />
</vector>
