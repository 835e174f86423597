<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetTile">

    <ImageView
        style="@style/WidgetIcon"
        android:src="@drawable/ic_check_in" />

    <TextView
        style="@style/WidgetLabel"
        android:text="@string/widget_check_in" />
</LinearLayout>
