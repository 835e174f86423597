<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetTile"
    android:padding="8dp">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:paddingHorizontal="8dp"
        android:paddingTop="4dp">

        <TextView
            android:id="@+id/circle_name"
            style="@style/WidgetLabel"
            android:layout_width="0dp"
            android:layout_weight="1"
            android:gravity="start"
            android:maxLines="1"
            android:textSize="14sp" />

        <TextView
            android:id="@+id/more"
            style="@style/WidgetDetail" />
    </LinearLayout>

    <FrameLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1">

        <TextView
            android:id="@+id/message"
            style="@style/WidgetDetail"
            android:layout_gravity="center"
            android:maxLines="3"
            android:text="@string/widget_circle_blank"
            android:textSize="14sp" />

        <LinearLayout
            android:id="@+id/rows"
            android:layout_width="match_parent"
            android:layout_height="match_parent"
            android:orientation="vertical" />
    </FrameLayout>
</LinearLayout>
