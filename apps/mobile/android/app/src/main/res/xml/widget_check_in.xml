<?xml version="1.0" encoding="utf-8"?>
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_check_in_description"
    android:initialLayout="@layout/widget_check_in"
    android:minWidth="56dp"
    android:minHeight="56dp"
    android:previewImage="@drawable/widget_check_in_preview"
    android:previewLayout="@layout/widget_check_in"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="1"
    android:targetCellHeight="1"
    android:widgetCategory="home_screen" />
