<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:width="72dp" android:height="72dp" android:drawable="@drawable/widget_alarm" />
    <item
        android:width="36dp"
        android:height="36dp"
        android:drawable="@drawable/ic_sos"
        android:gravity="center" />
</layer-list>
