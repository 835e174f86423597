<?xml version="1.0" encoding="utf-8"?>
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_sos_description"
    android:initialLayout="@layout/widget_sos"
    android:minWidth="56dp"
    android:minHeight="56dp"
    android:previewImage="@drawable/widget_sos_preview"
    android:previewLayout="@layout/widget_sos"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="1"
    android:targetCellHeight="1"
    android:widgetCategory="home_screen" />
