<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="0dp"
    android:layout_height="wrap_content"
    android:layout_weight="1"
    android:gravity="center_horizontal"
    android:orientation="vertical">

    <FrameLayout
        android:layout_width="40dp"
        android:layout_height="40dp"
        android:layout_marginBottom="4dp"
        android:importantForAccessibility="noHideDescendants">

        <ImageView
            android:id="@+id/avatar"
            android:layout_width="match_parent"
            android:layout_height="match_parent"
            android:src="@drawable/widget_avatar" />

        <TextView
            android:id="@+id/initial"
            style="@style/WidgetLabel"
            android:layout_gravity="center"
            android:textColor="@color/ink"
            android:textSize="18dp" />
    </FrameLayout>

    <TextView
        android:id="@+id/name"
        style="@style/WidgetLabel"
        android:maxLines="1" />

    <TextView
        android:id="@+id/freshness"
        style="@style/WidgetDetail" />
</LinearLayout>
