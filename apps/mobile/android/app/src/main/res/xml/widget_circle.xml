<?xml version="1.0" encoding="utf-8"?>
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_circle_description"
    android:initialLayout="@layout/widget_circle"
    android:minWidth="250dp"
    android:minHeight="124dp"
    android:minResizeWidth="110dp"
    android:previewImage="@drawable/widget_circle_preview"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="4"
    android:targetCellHeight="2"
    android:updatePeriodMillis="1800000"
    android:widgetCategory="home_screen" />
