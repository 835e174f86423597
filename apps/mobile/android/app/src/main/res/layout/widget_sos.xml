<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetTile"
    android:background="@drawable/widget_alarm">

    <ImageView
        style="@style/WidgetIcon"
        android:src="@drawable/ic_sos" />

    <TextView
        style="@style/WidgetLabel"
        android:text="@string/widget_sos"
        android:textColor="@color/on_alarm"
        android:textSize="16sp" />
</LinearLayout>
