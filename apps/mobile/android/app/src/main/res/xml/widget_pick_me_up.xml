<?xml version="1.0" encoding="utf-8"?>
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_pick_me_up_description"
    android:initialLayout="@layout/widget_pick_me_up"
    android:minWidth="56dp"
    android:minHeight="56dp"
    android:previewImage="@drawable/widget_pick_me_up_preview"
    android:previewLayout="@layout/widget_pick_me_up"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="1"
    android:targetCellHeight="1"
    android:widgetCategory="home_screen" />
